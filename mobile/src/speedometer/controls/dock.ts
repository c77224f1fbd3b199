import { SIZE, SPACING } from '../../theme/tokens';

/** The bar of trip buttons: under the display in portrait, and to its right in landscape. */
export const DOCK_STYLES = {
  portrait: {
    flexDirection: 'row',
    height: SIZE.tripButton + 2 * SPACING.sm,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  landscape: { width: 104, gap: SPACING.sm, padding: SPACING.sm },
} as const;
