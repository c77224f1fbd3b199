import type { ReactElement } from 'react';
import { Stat } from '../components/Stat';
import { METRICS, type MetricId } from './metrics';
import { useMetric } from './useMetric';

interface MetricProps {
  id: MetricId;
  label?: string;
  textScale?: number;
}

export function Metric({ id, label = METRICS[id].label, textScale }: MetricProps): ReactElement {
  return <Stat label={label} quantity={useMetric(id)} textScale={textScale} />;
}
