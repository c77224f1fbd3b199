import { createFixGenerator } from '@waymeter/dev/fakes/fixGenerator';
import { createSimulatedPhone } from '@waymeter/dev/node/simulatedPhone';
import { createRuntimeLoader } from '@waymeter/mobile/src/runtime/runtime';
import { setImmediate } from 'node:timers/promises';

/** Waits until queued storage work has finished. */
export function flushPromises() {
  return setImmediate();
}

/** A simulated phone that keeps its position. `options` are those of `createSimulatedPhone`. */
export function createTestPhone(options = {}) {
  return { ...createSimulatedPhone(options), generateFix: createFixGenerator() };
}

/** Moves `phone` for `durationS` and returns its fixes, one a second, without delivering them. */
export function collectFixes(phone, { durationS, ...motion }) {
  return Array.from({ length: durationS }, () => {
    phone.clock.advanceTime(1000);
    return phone.generateFix(phone.clock.now(), motion);
  });
}

/** Kills the app's previous process on `phone` and starts one that has not loaded its data yet. */
export function startAppProcess(phone) {
  const services = phone.startProcess();

  /** Moves for `durationS` and delivers each fix at once. */
  async function simulateDrive({ durationS, ...motion }) {
    for (let second = 0; second < durationS; second += 1) {
      await flushPromises();
      await services.location.deliverFixes(collectFixes(phone, { durationS: 1, ...motion }));
    }
  }

  return { phone, services, simulateDrive, loadRuntime: createRuntimeLoader(services) };
}

/** Starts the app without screens. Returns the runtime's members, `phone` and `simulateDrive`. */
export async function launchRuntime(phone = createTestPhone()) {
  const { loadRuntime, simulateDrive } = startAppProcess(phone);
  const runtime = await loadRuntime();
  await flushPromises();
  return { ...runtime, phone, simulateDrive };
}

/** Records one trip on a launched app and returns it as saved. */
export async function recordTrip(app, drive = { speedMs: 10, durationS: 10 }) {
  await app.simulateDrive({ ...drive, durationS: 1 });
  await app.recorder.startTrip();
  await app.simulateDrive(drive);
  const trip = await app.recorder.stopTrip();
  await flushPromises();
  return trip;
}
