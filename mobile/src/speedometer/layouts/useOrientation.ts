import { useWindowLayout } from '../../theme/useWindowLayout';
import type { Orientation } from './layouts';

export function useOrientation(): Orientation {
  return useWindowLayout().isLandscape ? 'landscape' : 'portrait';
}
