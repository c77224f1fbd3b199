import { openCore } from '@waymeter/mobile/src/runtime/core';
import type { Fix } from '@waymeter/mobile/src/tracking/fix';
import type { Trip } from '@waymeter/mobile/src/trips/trip';
import { createSimulatedPhone } from '../node/simulatedPhone';

/** Records `fixes` as one trip on the production recorder and returns the trip as stored. */
export async function replayTrace(fixes: [Fix, ...Fix[]]): Promise<Trip> {
  const phone = createSimulatedPhone({ startEpochMs: fixes[0].t });
  const { recorder, trips } = await openCore(phone.startProcess());

  await recorder.startTrip();
  for (const fix of fixes) {
    phone.clock.setTime(fix.t);
    await recorder.handleFixes([fix]);
  }
  await recorder.stopTrip();

  const [trip] = await trips.listPage(null, 1);
  if (!trip) throw new Error(`the trip was not stored: ${phone.device.getState().loggedErrors[0]}`);
  return trip;
}
