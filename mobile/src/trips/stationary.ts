import { MAX_ACCURACY_M } from '../tracking/thresholds';
import type { LiveReading } from './liveReading';

/** Whether an accurate fix shows no movement. A lost signal and a network fix also read 0. */
export function isStationary({ fix, signal, speedMs }: LiveReading): boolean {
  return speedMs === 0 && signal !== 'none' && (fix?.accuracyM ?? Infinity) <= MAX_ACCURACY_M;
}
