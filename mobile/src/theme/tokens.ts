import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { segment: 8, control: 12, card: 16 } as const;

export const SIZE = {
  touchTarget: 48,
  tripButton: 56,
  header: 56,
  row: 64,
  tabBar: 68,
  rail: 60,
  maxContentWidth: 640,
} as const;

export const PRESSED_OPACITY = 0.7;

/** From this system font scale, side-by-side controls stack. */
export const LARGE_FONT_SCALE = 1.6;

export const TYPOGRAPHY = {
  metric: { fontSize: 44, lineHeight: 50, fontWeight: '600', fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  measurement: { fontSize: 20, lineHeight: 26, fontWeight: '600', fontVariant: ['tabular-nums'] },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;
