import type { Services } from '../platform/services';

/** Returns the steps in the OS's history, or 0 where it keeps none or refuses the query. */
export async function readHistoryStepCount(
  { stepCounter, logError }: Services,
  startEpochMs: number,
  endEpochMs: number,
): Promise<number> {
  try {
    return (await stepCounter.getStepCount(startEpochMs, endEpochMs)) ?? 0;
  } catch (error) {
    logError(`getStepCount(${startEpochMs}, ${endEpochMs}) failed`, error);
    return 0;
  }
}
