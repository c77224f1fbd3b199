import type { ReactElement } from 'react';
import { Stat } from '../components/Stat';
import { StatGrid } from '../components/StatGrid';
import { useSettings } from '../settings/useSettings';
import { formatNumber } from '../units/numberFormat';
import { formatDistance } from '../units/quantityFormat';
import { formatDuration } from '../units/timeFormat';
import type { WalkSession } from './walkRepository';

interface WalkStatsProps {
  walk: WalkSession | null;
  columnCount: number;
}

/** Distance, calories and time, which read 0 without a `walk`. */
export function WalkStats({ walk, columnCount }: WalkStatsProps): ReactElement {
  const settings = useSettings();
  const { distanceM = 0, kcal = 0, elapsedS = 0 } = walk ?? {};
  return (
    <StatGrid columnCount={columnCount}>
      <Stat label="Distance" quantity={formatDistance(distanceM, settings)} />
      <Stat label="Calories" quantity={{ value: formatNumber(kcal), unit: 'kcal' }} />
      <Stat label="Time" quantity={{ value: formatDuration(elapsedS) }} />
    </StatGrid>
  );
}
