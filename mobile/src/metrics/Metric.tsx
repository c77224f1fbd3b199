import type { ReactElement } from 'react';
import { Stat } from '../components/Stat';
import { METRICS, type MetricId } from './metrics';
import { useMetric } from './useMetric';

export function Metric({
  id,
  label = METRICS[id].label,
}: {
  id: MetricId;
  label?: string;
}): ReactElement {
  return <Stat label={label} quantity={useMetric(id)} />;
}
