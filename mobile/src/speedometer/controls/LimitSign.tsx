import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLimitValue, type SpeedPreferences } from '../../limits/limitFormat';
import type { SpeedLimit } from '../../limits/speedLimit';
import { useSettings } from '../../settings/useSettings';
import { SIZE } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { DisplayText } from '../DisplayText';
import { estimateWidthEm } from '../textMetrics';

/** The colours of road signs, which drivers recognise on any display colours. */
const MAXIMUM_SIGN = {
  backgroundColor: '#FFFFFF',
  borderColor: '#E5332A',
  borderWidth: 4,
  color: '#111111',
};
const MINIMUM_SIGN = {
  backgroundColor: '#1259C3',
  borderColor: '#FFFFFF',
  borderWidth: 2,
  color: '#FFFFFF',
};

/** The room for each kind of line inside the ring. */
const VALUE_LINE = { width: 34, maxFontSize: 19 };
const UPPER_LINE = { width: 28, maxFontSize: 11 };
const LOWER_LINE = { width: 30, maxFontSize: 16 };
const LINE_HEIGHT_EM = 1.05;

interface SignLine {
  text: string;
  width: number;
  maxFontSize: number;
}

function getSignLines({ minMs, maxMs }: SpeedLimit, preferences: SpeedPreferences): SignLine[] {
  const value = formatLimitValue(maxMs ?? minMs ?? 0, preferences);
  if (minMs === null) return [{ ...VALUE_LINE, text: value }];
  const prefix = maxMs === null ? 'min' : `${formatLimitValue(minMs, preferences)}–`;
  return [
    { ...UPPER_LINE, text: prefix },
    { ...LOWER_LINE, text: value },
  ];
}

/** A limit drawn as a road sign while it is on, and as an outline while it is off. */
export function LimitSign({ limit }: { limit: SpeedLimit }): ReactElement {
  const colors = useColors();
  const settings = useSettings();
  const activeSign = limit.maxMs === null ? MINIMUM_SIGN : MAXIMUM_SIGN;
  const inactiveSign = { borderColor: colors.outline, borderWidth: 1, color: colors.secondaryText };
  const { color, ...disc } = limit.enabled ? activeSign : inactiveSign;

  return (
    <View style={[styles.disc, disc]}>
      {getSignLines(limit, settings).map(({ text, width, maxFontSize }) => {
        const fontSize = Math.min(maxFontSize, width / estimateWidthEm(text));
        const lineHeight = fontSize * LINE_HEIGHT_EM;
        return (
          <DisplayText key={text} fontSize={fontSize} style={{ color, lineHeight }}>
            {text}
          </DisplayText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE.touchTarget / 2,
  },
});
