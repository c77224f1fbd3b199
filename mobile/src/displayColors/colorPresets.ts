import type { Settings } from '../settings/settings';
import { formatHex } from './colorMath';

export type ColorPair = Pick<Settings, 'textColor' | 'bgColor'>;

interface ColorPreset extends ColorPair {
  name: string;
}

/** Each has a contrast of at least 7:1. None is red, which is reserved for alerts. */
export const COLOR_PRESETS = [
  { name: 'Midnight', textColor: '#F2F7F6', bgColor: '#0A1416' },
  { name: 'Daylight', textColor: '#0A1416', bgColor: '#FFFFFF' },
  { name: 'Lagoon', textColor: '#5EEAD4', bgColor: '#042421' },
  { name: 'Radar', textColor: '#6BF178', bgColor: '#000000' },
  { name: 'Amber', textColor: '#FFB838', bgColor: '#120C02' },
  { name: 'Ocean', textColor: '#DCEEFF', bgColor: '#0B2F66' },
  { name: 'Paper', textColor: '#33291A', bgColor: '#F5ECD7' },
  { name: 'Hi-vis', textColor: '#000000', bgColor: '#E4FF3D' },
] as const satisfies ColorPreset[];

export function findPreset({ textColor, bgColor }: ColorPair): ColorPreset | undefined {
  return COLOR_PRESETS.find(
    (preset) => preset.textColor === formatHex(textColor) && preset.bgColor === formatHex(bgColor),
  );
}
