import type { ReactElement } from 'react';
import { Stat } from '../components/Stat';
import { useTimeOfDay } from './useTimeOfDay';

export function ClockStat({ textScale }: { textScale?: number }): ReactElement {
  return <Stat label="Clock" quantity={{ value: useTimeOfDay() }} textScale={textScale} />;
}
