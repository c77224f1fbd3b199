import { useStore } from 'zustand';
import { useRecorderState } from '../runtime/useRecorderState';
import { useRuntime } from '../runtime/useRuntime';
import { useSettings } from '../settings/useSettings';
import { computeReadingM } from '../trips/odometer';
import type { Quantity } from '../units/numberFormat';
import { formatMetric, type MetricId } from './metrics';

/** Returns a live value in the user's units, and renders again only when its text changes. */
export function useMetric(id: MetricId): Quantity {
  const settings = useSettings();
  const odometerState = useStore(useRuntime().odometer.store);
  return useRecorderState((state) => {
    const odometerM = computeReadingM(odometerState, state.recordedDistanceM);
    return formatMetric(id, { ...state, odometerM }, settings);
  });
}
