import type { Fix } from '../../../tracking/fix';
import type { CancelTimeout, Clock } from '../../clock';
import type { FixListener } from '../../location';

/** At 1 Hz, a longer interval between two fixes means that fixes are missing between them. */
const MAX_CONTIGUOUS_INTERVAL_MS = 1_500;

/** Android starts its deferred jobs as the app becomes visible; a longer silence means none exist. */
export const BACKLOG_TIMEOUT_MS = 2_000;

/** Concurrent jobs reorder a few fixes. A larger backward step in one source is a clock change. */
const MAX_REORDERING_MS = 10_000;

type FixSource = 'watcher' | 'task';

interface FixMerger {
  addWatcherFixes(fixes: Fix[]): void;
  /** Resolves once the listener has stored `fixes`, from whichever source delivered them first. */
  addTaskFixes(fixes: Fix[]): Promise<void>;
  /** Reports that the watcher was interrupted, so the task may hold fixes that it missed. */
  expectBacklog(): void;
  /** Delivers the queued fixes and expects no backlog any more. */
  flushQueue(): void;
}

/**
 * Merges the watcher and the task, which report the same fixes, into one stream in time order.
 * The first copy of a fix is delivered at once. The exception follows `expectBacklog`: watcher
 * fixes that would overtake missing ones are queued until the task catches up or times out.
 * `listener` must not reject.
 */
export function createFixMerger(clock: Clock, listener: FixListener): FixMerger {
  const lastReceivedT: Record<FixSource, number> = { watcher: -Infinity, task: -Infinity };
  let lastDeliveredT = -Infinity;
  let lastDelivery = Promise.resolve();
  let isBacklogExpected = false;
  let queuedFixes: Fix[] = [];
  let cancelTimeout: CancelTimeout | undefined;

  /** Returns whether `fix` is new, and records its time. */
  function admitFix({ t }: Fix, source: FixSource): boolean {
    const isClockSetBack = t < Math.min(lastReceivedT[source], lastDeliveredT) - MAX_REORDERING_MS;
    lastReceivedT[source] = t;
    if (t <= lastDeliveredT && !isClockSetBack) return false;
    lastDeliveredT = t;
    return true;
  }

  function deliverFixes(fixes: Fix[], source: FixSource): void {
    const newFixes = [...fixes].sort((a, b) => a.t - b.t).filter((fix) => admitFix(fix, source));
    if (newFixes.length > 0) lastDelivery = listener(newFixes);
  }

  function isContiguous(fix: Fix): boolean {
    return fix.t - lastDeliveredT <= MAX_CONTIGUOUS_INTERVAL_MS;
  }

  function flushQueue(): void {
    cancelTimeout?.();
    isBacklogExpected = false;
    deliverFixes(queuedFixes, 'watcher');
    queuedFixes = [];
  }

  function flushOrRestartTimeout(): void {
    const [firstFix] = queuedFixes;
    if (!firstFix) return;
    if (isContiguous(firstFix)) {
      flushQueue();
    } else {
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(flushQueue, BACKLOG_TIMEOUT_MS);
    }
  }

  return {
    addWatcherFixes(fixes) {
      if (queuedFixes.length > 0) {
        queuedFixes.push(...fixes);
      } else if (isBacklogExpected && fixes.some(({ t }) => t > lastDeliveredT)) {
        queuedFixes = [...fixes];
        flushOrRestartTimeout();
      } else {
        deliverFixes(fixes, 'watcher');
      }
    },
    async addTaskFixes(fixes) {
      deliverFixes(fixes, 'task');
      const delivery = lastDelivery;
      flushOrRestartTimeout();
      await delivery;
    },
    expectBacklog() {
      isBacklogExpected = true;
    },
    flushQueue,
  };
}
