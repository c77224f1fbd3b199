import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecorderState } from '../../runtime/useRecorderState';
import { SPACING } from '../../theme/tokens';
import type { Size } from '../../units/size';
import { Gauge } from '../gauge/Gauge';
import { fitGaugeDiameter, MIN_GAUGE_DIAMETER } from '../gauge/gaugeGeometry';
import type { GaugeRange } from '../gauge/gaugeRange';
import { useGaugeRange } from '../gauge/useGaugeRange';
import type { Layout } from '../layouts/layouts';
import { HEADING_TAPE_HEIGHT, HeadingTape } from './HeadingTape';
import { SpeedDigits } from './SpeedDigits';
import { StatusLine } from './StatusLine';

const STATUS_HEIGHT = { min: 33, max: 60, ratio: 0.14 };
/** Below this height, the speed takes the room of the heading tape. */
const MIN_HEIGHT_FOR_TAPE = 200;

interface LiveSpeedPanelProps {
  layout: Layout;
  size: Size;
}

interface SpeedPanelProps extends LiveSpeedPanelProps {
  speedMs: number;
  headingDeg: number | null;
  gaugeRange: GaugeRange;
  /** Its row is always reserved, so that a new status does not move the speed. */
  renderStatus?(size: Size): ReactNode;
}

/** The speed with the widgets around it. Those that would make it too small are omitted. */
export function SpeedPanel({
  layout,
  size,
  speedMs,
  headingDeg,
  gaugeRange,
  renderStatus,
}: SpeedPanelProps): ReactElement {
  const width = size.width - 2 * SPACING.sm;
  const { height } = size;
  const { min, max, ratio } = STATUS_HEIGHT;
  const statusSize = { width, height: Math.max(min, Math.min(max, height * ratio)) };
  const hasTape = layout.widgets.includes('headingTape') && height >= MIN_HEIGHT_FOR_TAPE;
  const tapeHeight = hasTape ? HEADING_TAPE_HEIGHT : 0;
  const speedSize = { width, height: height - statusSize.height - tapeHeight };
  const diameter = fitGaugeDiameter(speedSize);
  const hasGauge = layout.widgets.includes('gauge') && diameter >= MIN_GAUGE_DIAMETER;

  return (
    <View style={[styles.centred, size]}>
      {hasTape && <HeadingTape headingDeg={headingDeg} width={width} />}
      {hasGauge ? (
        <Gauge speedMs={speedMs} range={gaugeRange} diameter={diameter} />
      ) : (
        <SpeedDigits speedMs={speedMs} size={speedSize} />
      )}
      <View style={[styles.centred, statusSize]}>{renderStatus?.(statusSize)}</View>
    </View>
  );
}

export function LiveSpeedPanel(props: LiveSpeedPanelProps): ReactElement {
  const reading = useRecorderState(({ speedMs, fix }) => ({
    speedMs,
    headingDeg: fix?.headingDeg ?? null,
  }));
  const gaugeRange = useGaugeRange();
  return (
    <SpeedPanel
      {...props}
      {...reading}
      gaugeRange={gaugeRange}
      renderStatus={(size) => <StatusLine size={size} />}
    />
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
