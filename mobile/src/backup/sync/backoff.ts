const FIRST_DELAY_MS = 5000;

/** Doubles with each earlier failure. The jitter keeps phones from returning to a server at once. */
export function computeBackoffMs(earlierFailureCount: number, maxDelayMs: number): number {
  const jitterFactor = 1 + Math.random() / 2;
  return Math.min(maxDelayMs, Math.round(FIRST_DELAY_MS * 2 ** earlierFailureCount * jitterFactor));
}
