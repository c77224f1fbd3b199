import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useLimits } from '../../limits/useLimits';
import { useSettings } from '../../settings/useSettings';
import { useColors } from '../../theme/useColors';
import { convertFromSi, getSpeedUnit } from '../../units/units';
import { createArcPath, createTicksPath } from './gaugeGeometry';
import type { GaugeRange } from './gaugeRange';

const ZONE_RADIUS = 49.2;
const TICK_INNER_RADIUS = 42;
const STROKE = {
  fill: 'none',
  strokeWidth: 1.2,
  strokeLinecap: 'round',
} as const;

function createMarksPath(fractions: number[], zoneStart: number, zoneEnd: number): string {
  const ticksPath = createTicksPath(fractions, TICK_INNER_RADIUS, ZONE_RADIUS);
  return ticksPath + createArcPath(zoneStart, zoneEnd, ZONE_RADIUS);
}

/** A tick for each active limit, and a line along the speeds that would breach one. */
export function LimitMarks({ range }: { range: GaugeRange }): ReactElement {
  const colors = useColors();
  const settings = useSettings();
  const activeLimits = useLimits().filter((limit) => limit.enabled);

  function getVisibleFractions(boundsMs: (number | null)[]): number[] {
    return boundsMs
      .filter((boundMs) => boundMs !== null)
      .map((boundMs) => convertFromSi(boundMs, getSpeedUnit(settings)) / range.max)
      .filter((fraction) => fraction <= 1);
  }

  const maxima = getVisibleFractions([
    settings.topSpeedMs,
    ...activeLimits.map(({ maxMs }) => maxMs),
  ]);
  const minima = getVisibleFractions(activeLimits.map(({ minMs }) => minMs));
  return (
    <>
      {minima.length > 0 && (
        <Path
          testID="minimum-marks"
          d={createMarksPath(minima, 0, Math.max(...minima))}
          stroke={colors.info}
          {...STROKE}
        />
      )}
      {maxima.length > 0 && (
        <Path
          testID="maximum-marks"
          d={createMarksPath(maxima, Math.min(...maxima), 1)}
          stroke={colors.danger}
          {...STROKE}
        />
      )}
    </>
  );
}
