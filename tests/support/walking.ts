import { flushPromises } from './testPhone';

/** Walks for `durationS`, with one report of the step counter each second. */
export async function simulateWalk(app, { durationS, stepsPerS = 2 }) {
  for (let second = 0; second < durationS; second += 1) {
    app.phone.clock.advanceTime(1000);
    app.services.stepCounter.addSteps(stepsPerS);
  }
  await flushPromises();
}

/** Records one walk on a launched app and returns it as saved. */
export async function recordWalk(app, motion = { durationS: 60 }) {
  app.walkRecorder.startWalk();
  await simulateWalk(app, motion);
  return app.walkRecorder.stopWalk();
}

export function listSavedWalks(app) {
  return app.walks.listPage(null, 100);
}
