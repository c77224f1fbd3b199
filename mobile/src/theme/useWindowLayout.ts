import { useWindowDimensions } from 'react-native';
import { LARGE_FONT_SCALE } from './tokens';

export function useWindowLayout(): { isLandscape: boolean; hasLargeText: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return { isLandscape: width > height, hasLargeText: fontScale >= LARGE_FONT_SCALE };
}
