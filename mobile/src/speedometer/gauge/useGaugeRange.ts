import { useState } from 'react';
import { useRecorderState } from '../../runtime/useRecorderState';
import { useSettings } from '../../settings/useSettings';
import { GAUGE_RANGES, INITIAL_RANGE_STATE, updateRange, type GaugeRange } from './gaugeRange';

/** Updates during rendering, not in an effect, so that the range and the speed share a commit. */
export function useGaugeRange(): GaugeRange {
  const { unit } = useSettings();
  const sample = useRecorderState(({ speedMs, fixMonotonicMs }) => ({ speedMs, fixMonotonicMs }));
  const [previousState, setPreviousState] = useState(INITIAL_RANGE_STATE);
  const state = updateRange(previousState, sample, unit);
  if (state !== previousState) setPreviousState(state);
  return GAUGE_RANGES[unit][state.rangeName];
}
