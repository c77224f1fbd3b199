import { computeDistanceM } from './geodesy';
import { MAX_INTERVAL_S, MAX_SPEED_MS } from './thresholds';
import { computeIntervalS, type TimedFix } from './timeline';

export type FirstFixState =
  | { readonly status: 'waiting' }
  | { readonly status: 'pending'; readonly fix: TimedFix }
  | { readonly status: 'resolved' };

export const INITIAL_FIRST_FIX: FirstFixState = { status: 'waiting' };
export const RESOLVED_FIRST_FIX: FirstFixState = { status: 'resolved' };

/** Delays the first fix after Start or Resume until the second one shows whether it was cached. */
export function filterFirstFix(
  state: FirstFixState,
  fix: TimedFix,
): { state: FirstFixState; fixes: TimedFix[] } {
  if (state.status === 'resolved') {
    return { state, fixes: [fix] };
  }
  if (state.status === 'waiting') {
    return { state: { status: 'pending', fix }, fixes: [] };
  }
  const intervalS = computeIntervalS(state.fix, fix);
  if (computeDistanceM(state.fix, fix) > MAX_SPEED_MS * intervalS) {
    // Either fix can be the wrong one, so the next fix decides.
    return { state: { status: 'pending', fix }, fixes: [] };
  }
  return {
    state: RESOLVED_FIRST_FIX,
    fixes: intervalS > MAX_INTERVAL_S ? [fix] : [state.fix, fix],
  };
}
