import * as fc from 'fast-check';
import { listBounds } from './bounds';
import { evaluateAlert, INITIAL_EVALUATION } from './evaluation';

const START_EPOCH_MS = 1_800_000_000_000;

function createBounds(limits, topSpeedMs = null) {
  const defaults = { id: 'rule', minMs: null, maxMs: null, enabled: true };
  return listBounds(
    limits.map((limit) => ({ ...defaults, ...limit })),
    topSpeedMs,
  );
}

/** Evaluates one sample a second. A sample is a speed, or an object that overrides the defaults. */
function evaluateSamples(bounds, samples) {
  return samples.reduce((evaluation, sample, index) => {
    const { speedMs = sample, timeS = index, ageS = 0, accuracyM = 4, ...overrides } = sample;
    return evaluateAlert(evaluation, {
      reading: {
        fix: { accuracyM },
        fixMonotonicMs: (timeS - ageS) * 1000,
        speedMs,
        signal: 'good',
      },
      isRecording: true,
      bounds,
      monotonicMs: timeS * 1000,
      epochMs: START_EPOCH_MS + timeS * 1000,
      ...overrides,
    });
  }, INITIAL_EVALUATION);
}

const MAX_20 = createBounds([{ maxMs: 20 }]);
const MIN_10 = createBounds([{ minMs: 10 }]);

describe('a maximum', () => {
  it('raises an alert that dates from the first sample above it', () => {
    expect(evaluateSamples(MAX_20, [19, 21, 22]).alert).toEqual({
      activeLimitId: 'rule',
      kind: 'over',
      since: START_EPOCH_MS + 1000,
      limitSpeedMs: 20,
    });
  });

  it('is not breached by its own speed as a 32-bit float', () => {
    const property = fc.property(fc.integer({ min: 2, max: 1260 }), (speedKmh) => {
      const maxMs = speedKmh / 3.6;
      return evaluateSamples(createBounds([{ maxMs }]), [Math.fround(maxMs)]).alert === null;
    });
    fc.assert(property, { seed: 1 });
  });

  it('is breached by the smallest excess that the display can show', () => {
    const bounds = createBounds([{ maxMs: 60 / 3.6 }]);
    expect(evaluateSamples(bounds, [60.01 / 3.6]).alert).not.toBeNull();
  });

  it('is ignored while its rule is off', () => {
    expect(evaluateSamples(createBounds([{ maxMs: 20, enabled: false }]), [25]).alert).toBeNull();
  });

  it('is ignored while no trip is recording', () => {
    expect(evaluateSamples(MAX_20, [{ speedMs: 25, isRecording: false }]).alert).toBeNull();
  });

  it('raises no alert for a late sample', () => {
    expect(evaluateSamples(MAX_20, [15, { speedMs: 25, timeS: 6, ageS: 5 }]).alert).toBeNull();
  });
});

describe('a minimum', () => {
  it('is suppressed until the speed has exceeded it', () => {
    expect(evaluateSamples(MIN_10, [0, 5, 10, 5]).alert).toBeNull();
  });

  it('raises an alert when the speed falls back below it', () => {
    expect(evaluateSamples(MIN_10, [5, 11, 9]).alert.kind).toBe('under');
  });

  it('raises an alert at a standstill', () => {
    expect(evaluateSamples(MIN_10, [11, 0]).alert.kind).toBe('under');
  });

  it('is not breached by its own speed', () => {
    expect(evaluateSamples(MIN_10, [11, 10]).alert).toBeNull();
  });

  it('is armed separately for each rule', () => {
    const bounds = createBounds([{ minMs: 10 }, { id: 'higher', minMs: 20 }]);
    expect(evaluateSamples(bounds, [15, 12]).alert).toBeNull();
  });

  it('is suppressed again after its rule was off', () => {
    expect(evaluateSamples(MIN_10, [11, { speedMs: 5, bounds: [] }, 5]).alert).toBeNull();
  });

  it('is suppressed again after it was raised', () => {
    const bounds = createBounds([{ minMs: 15 }]);
    expect(evaluateSamples(MIN_10, [11, { speedMs: 11, bounds }]).alert).toBeNull();
  });
});

describe('priority', () => {
  it('puts the top speed before a higher maximum', () => {
    const { alert } = evaluateSamples(createBounds([{ maxMs: 30 }], 25), [35]);
    expect(alert).toMatchObject({ kind: 'top', activeLimitId: null, limitSpeedMs: 25 });
  });

  it('names the highest exceeded maximum', () => {
    const bounds = createBounds([10, 30, 20].map((maxMs) => ({ id: `max-${maxMs}`, maxMs })));
    expect(evaluateSamples(bounds, [25]).alert.activeLimitId).toBe('max-20');
  });

  it('puts a maximum before a minimum', () => {
    const bounds = createBounds([{ minMs: 30 }, { id: 'other', maxMs: 20 }]);
    expect(evaluateSamples(bounds, [35, 25]).alert.kind).toBe('over');
  });
});

describe('clearing', () => {
  it('keeps the alert for less than 2 s inside the limit', () => {
    expect(evaluateSamples(MAX_20, [25, 15, { speedMs: 15, timeS: 2.999 }]).alert).not.toBeNull();
  });

  it('ends the alert after 2 s inside the limit', () => {
    expect(evaluateSamples(MAX_20, [25, 15, 15, 15]).alert).toBeNull();
  });

  it('restarts the 2 s after another breach', () => {
    expect(evaluateSamples(MAX_20, [25, 15, 15, 25, 15, 15]).alert).not.toBeNull();
  });

  it('ends the alert at once when its rule is removed', () => {
    expect(evaluateSamples(MAX_20, [25, { speedMs: 25, bounds: [] }]).alert).toBeNull();
  });
});

describe('signal loss', () => {
  it('clears an alert', () => {
    expect(evaluateSamples(MAX_20, [25, { speedMs: 25, timeS: 10, ageS: 10 }]).alert).toBeNull();
  });

  it('is inferred from the interval between two samples', () => {
    expect(evaluateSamples(MAX_20, [25, { speedMs: 15, timeS: 60 }]).alert).toBeNull();
  });

  it('raises no "under" for an inaccurate fix that reads 0', () => {
    expect(evaluateSamples(MIN_10, [15, { speedMs: 0, accuracyM: 500 }]).alert).toBeNull();
  });

  it('raises no "under" for the first fixes afterwards that read 0', () => {
    const samples = [15, { speedMs: 0, timeS: 60 }, { speedMs: 0, timeS: 61 }];
    expect(evaluateSamples(MIN_10, samples).alert).toBeNull();
  });

  it('keeps a minimum armed for the next measured speed', () => {
    expect(evaluateSamples(MIN_10, [15, { speedMs: 5, timeS: 60 }]).alert.kind).toBe('under');
  });
});

describe('the caution', () => {
  it.each([
    [18.9, null],
    [19, 20],
    [20, 20],
    [20.1, null],
  ])('at %d m/s with a maximum of 20 is %p', (speedMs, expected) => {
    expect(evaluateSamples(MAX_20, [speedMs]).cautionSpeedMs).toBe(expected);
  });

  it('precedes the top speed', () => {
    expect(evaluateSamples(createBounds([], 40), [39]).cautionSpeedMs).toBe(40);
  });

  it('does not precede a minimum', () => {
    expect(evaluateSamples(MIN_10, [9.9]).cautionSpeedMs).toBeNull();
  });
});
