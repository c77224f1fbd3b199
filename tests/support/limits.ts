import { flushPromises, launchRuntime } from './testPhone';

export function convertKmh(speedKmh) {
  return speedKmh === null ? null : speedKmh / 3.6;
}

function createLimit({ minKmh = null, maxKmh = null, ...fields }) {
  return {
    id: `${minKmh}-${maxKmh}`,
    label: '',
    minMs: convertKmh(minKmh),
    maxMs: convertKmh(maxKmh),
    enabled: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** Launches the runtime with stored `limits`, given as options of `createLimit`, and `settings`. */
export async function launchWithLimits(limits, settings = {}, phone = undefined) {
  const app = await launchRuntime(phone);
  await app.limits.update(() => limits.map(createLimit));
  await app.settings.update((current) => ({ ...current, ...settings }));
  await flushPromises();
  return app;
}

/** Delivers one fix a second, one for each speed. */
export async function simulateSpeeds(app, speedsKmh) {
  for (const speedKmh of speedsKmh) {
    await app.simulateDrive({ speedMs: convertKmh(speedKmh), durationS: 1 });
  }
}
