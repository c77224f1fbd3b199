import { createFakeClock } from '@waymeter/dev/fakes/fakeClock';
import {
  BACKLOG_TIMEOUT_MS,
  createFixMerger,
} from '@waymeter/mobile/src/platform/expo/location/fixMerger';

let clock;
let merger;
let deliveredSeconds;

function createFixes(...seconds) {
  return seconds.map((second) => ({ t: second * 1000 }));
}

beforeEach(() => {
  clock = createFakeClock(0);
  deliveredSeconds = [];
  merger = createFixMerger(clock, async (fixes) => {
    deliveredSeconds.push(...fixes.map(({ t }) => t / 1000));
  });
});

test('delivers each watcher fix at once while the task is silent', () => {
  merger.addWatcherFixes(createFixes(1));
  merger.addWatcherFixes(createFixes(2));
  expect(deliveredSeconds).toEqual([1, 2]);
});

test('delivers the first watcher fix after a signal loss at once', () => {
  merger.addWatcherFixes(createFixes(1));
  merger.addWatcherFixes(createFixes(60));
  expect(deliveredSeconds).toEqual([1, 60]);
});

test('delivers a fix once, whichever source reports it first', async () => {
  merger.addWatcherFixes(createFixes(1));
  await merger.addTaskFixes(createFixes(1, 2));
  merger.addWatcherFixes(createFixes(2));
  expect(deliveredSeconds).toEqual([1, 2]);
});

test('sorts and deduplicates a task batch', async () => {
  await merger.addTaskFixes(createFixes(3, 1, 2, 2));
  expect(deliveredSeconds).toEqual([1, 2, 3]);
});

test('drops the copies of a task that lags a minute behind the watcher', async () => {
  merger.addWatcherFixes(createFixes(1, 2, 60));
  await merger.addTaskFixes(createFixes(2));
  await merger.addTaskFixes(createFixes(1));
  expect(deliveredSeconds).toEqual([1, 2, 60]);
});

test('continues without duplicates after the clock is set back', async () => {
  for (const second of [3600, 1, 2]) {
    merger.addWatcherFixes(createFixes(second));
    await merger.addTaskFixes(createFixes(second));
  }
  expect(deliveredSeconds).toEqual([3600, 1, 2]);
});

test.each([
  ['it delivers', []],
  ['the watcher delivered first', createFixes(1)],
])('the task waits until the listener has stored a fix that %s', async (_name, watcherFixes) => {
  const write = Promise.withResolvers();
  const onTaskFinished = jest.fn();
  merger = createFixMerger(clock, () => write.promise);
  merger.addWatcherFixes(watcherFixes);

  const task = merger.addTaskFixes(createFixes(1)).then(onTaskFinished);
  await new Promise(setImmediate);
  expect(onTaskFinished).not.toHaveBeenCalled();

  write.resolve();
  await task;
  expect(onTaskFinished).toHaveBeenCalled();
});

describe('after the watcher was interrupted', () => {
  beforeEach(() => {
    merger.addWatcherFixes(createFixes(1));
    merger.expectBacklog();
  });

  test('delivers a watcher fix at once if the task is up to date', async () => {
    await merger.addTaskFixes(createFixes(2, 3, 4, 5));
    merger.addWatcherFixes(createFixes(6));
    expect(deliveredSeconds).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('delivers a backlog of one job per fix before the newer watcher fixes', async () => {
    merger.addWatcherFixes(createFixes(7));
    merger.addWatcherFixes(createFixes(8));
    for (const fix of createFixes(2, 3, 4, 5, 6, 7)) await merger.addTaskFixes([fix]);
    expect(deliveredSeconds).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  test('still waits for the backlog if the watcher starts with a cached fix', async () => {
    merger.addWatcherFixes(createFixes(1));
    merger.addWatcherFixes(createFixes(5));
    await merger.addTaskFixes(createFixes(2, 3, 4));
    expect(deliveredSeconds).toEqual([1, 2, 3, 4, 5]);
  });

  test('extends the timeout while the backlog keeps arriving', async () => {
    merger.addWatcherFixes(createFixes(60));
    for (const fix of createFixes(20, 40, 59)) {
      clock.advanceTime(BACKLOG_TIMEOUT_MS - 1);
      await merger.addTaskFixes([fix]);
    }
    expect(deliveredSeconds).toEqual([1, 20, 40, 59, 60]);
  });

  test('delivers the queued fixes at the timeout if the task is silent', () => {
    merger.addWatcherFixes(createFixes(60));
    clock.advanceTime(BACKLOG_TIMEOUT_MS - 1);
    merger.addWatcherFixes(createFixes(61));
    clock.advanceTime(1);
    expect(deliveredSeconds).toEqual([1, 60, 61]);
  });

  test('queues no further fix after the timeout', () => {
    merger.addWatcherFixes(createFixes(60));
    clock.advanceTime(BACKLOG_TIMEOUT_MS);
    merger.addWatcherFixes(createFixes(90));
    expect(deliveredSeconds).toEqual([1, 60, 90]);
  });
});
