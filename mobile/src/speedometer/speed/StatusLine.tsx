import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useAlertNotice } from '../../alerts/useAlertNotice';
import { Icon, type IconName } from '../../components/Icon';
import { useRecorderState } from '../../runtime/useRecorderState';
import { useIsScreenVisible } from '../../runtime/useVisibleStore';
import type { Colors } from '../../theme/colors';
import { createStylesHook } from '../../theme/createStylesHook';
import { ColorOverrideContext, useColors } from '../../theme/useColors';
import type { Size } from '../../units/size';
import { CAUTION_COLORS } from '../cautionColors';
import { DisplayText } from '../DisplayText';
import { estimateWidthEm } from '../textMetrics';

const PILL_HEIGHT_EM = 1.75;
const PILL_MARGIN_EM = 0.28;
const PILL_PADDING_EM = 0.7;
const ICON_GAP_EM = 0.35;
const DECORATION_WIDTH_EM = 2 * PILL_PADDING_EM + 1 + ICON_GAP_EM;

const APPEARANCES = {
  alert: { icon: 'warning', color: 'page' },
  caution: { icon: 'alert-circle', color: 'text' },
  searching: { icon: 'locate', color: 'text' },
  paused: { icon: 'pause', color: 'page' },
} satisfies Record<string, { icon: IconName; color: keyof Colors }>;

interface Status {
  level: keyof typeof APPEARANCES;
  text: string;
}

function useStatus(): Status | null {
  const notice = useAlertNotice();
  const isSearching = useRecorderState(({ signal }) => signal === 'none');
  const isPaused = useRecorderState(({ trip }) => trip?.state === 'paused');
  if (isPaused) {
    return { level: 'paused', text: isSearching ? 'Paused · Searching for signal' : 'Trip paused' };
  }
  return isSearching ? { level: 'searching', text: 'Searching for signal' } : notice;
}

/** Has a screen reader speak each new alert. A caution stays silent. */
function useAlertAnnouncement(status: Status | null): void {
  const isVisible = useIsScreenVisible();
  const alertText = isVisible && status?.level === 'alert' ? status.text : null;
  useEffect(() => {
    if (alertText) AccessibilityInfo.announceForAccessibility(alertText);
  }, [alertText]);
}

function StatusPill({ status, size }: { status: Status; size: Size }): ReactElement {
  const styles = useStyles();
  const { icon, color } = APPEARANCES[status.level];
  const fontSize = Math.min(
    size.height / (PILL_HEIGHT_EM + 2 * PILL_MARGIN_EM),
    size.width / (estimateWidthEm(status.text) + DECORATION_WIDTH_EM),
  );
  const pillSize = {
    height: fontSize * PILL_HEIGHT_EM,
    paddingHorizontal: fontSize * PILL_PADDING_EM,
    gap: fontSize * ICON_GAP_EM,
    borderRadius: fontSize,
  };
  return (
    <View style={[styles.pill, styles[status.level], pillSize]}>
      <Icon name={icon} size={fontSize} color={color} />
      <DisplayText fontSize={fontSize} color={color}>
        {status.text}
      </DisplayText>
    </View>
  );
}

/** Names an alert, a caution, a signal loss or a pause. */
export function StatusLine({ size }: { size: Size }): ReactElement | null {
  const colors = useColors();
  const status = useStatus();
  useAlertAnnouncement(status);
  if (!status) return null;
  return (
    <ColorOverrideContext value={status.level === 'caution' ? CAUTION_COLORS : colors}>
      <StatusPill status={status} size={size} />
    </ColorOverrideContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: { flexDirection: 'row', alignItems: 'center' },
  alert: { backgroundColor: colors.text },
  caution: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.text },
  searching: { backgroundColor: colors.track },
  paused: { backgroundColor: colors.text },
}));
