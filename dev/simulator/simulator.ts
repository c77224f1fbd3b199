import type { CompassReading } from '@waymeter/mobile/src/platform/compassSensors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../fakes/deviceState';
import type { FakeServices } from '../fakes/fakeServices';
import { createFixGenerator } from '../fakes/fixGenerator';
import { getDemoMotion } from './demoDrive';

const TICK_INTERVAL_MS = 1000;
/** The dip of the Earth's field in central Europe. */
const INCLINATION_RAD = (65 * Math.PI) / 180;

interface Scenario {
  source: 'constant' | 'demoDrive' | 'noSignal';
  speedKmh: number;
  accuracyM: number;
  headingDeg: number;
  fieldStrengthUt: number;
  stepsPerSecond: number;
}

export interface Simulator {
  device: DeviceStore;
  scenario: StoreApi<Scenario>;
  services: FakeServices;
}

/** The reading of a phone that lies face up with its top towards `headingDeg`. */
function createCompassReading({ headingDeg, fieldStrengthUt }: Scenario): CompassReading {
  const headingRad = (headingDeg * Math.PI) / 180;
  const horizontalUt = fieldStrengthUt * Math.cos(INCLINATION_RAD);
  return {
    fieldUt: {
      x: -horizontalUt * Math.sin(headingRad),
      y: horizontalUt * Math.cos(headingRad),
      z: -fieldStrengthUt * Math.sin(INCLINATION_RAD),
    },
    upG: { x: 0, y: 0, z: 1 },
  };
}

/** Feeds the fake sensors once a second from the current scenario. */
export function startSimulator(device: DeviceStore, services: FakeServices): Simulator {
  const scenario = createStore<Scenario>(() => ({
    source: 'constant',
    speedKmh: 36,
    accuracyM: 4,
    headingDeg: 47,
    fieldStrengthUt: 49,
    stepsPerSecond: 2,
  }));
  const generateFix = createFixGenerator();
  let demoElapsedS = 0;
  let previousT = services.clock.now();

  setInterval(() => {
    const state = scenario.getState();
    const { source, speedKmh, accuracyM, headingDeg, stepsPerSecond } = state;
    device.setState({ compassReading: createCompassReading(state) });
    if (stepsPerSecond > 0) services.stepCounter.addSteps(stepsPerSecond);

    demoElapsedS = source === 'demoDrive' ? demoElapsedS + 1 : 0;
    const motion =
      source === 'demoDrive'
        ? getDemoMotion(demoElapsedS)
        : { speedMs: speedKmh / 3.6, headingDeg };
    // The phone keeps moving without a signal, as in a tunnel.
    const t = services.clock.now();
    const fix = generateFix(t, { ...motion, accuracyM }, (t - previousT) / 1000);
    previousT = t;
    if (source !== 'noSignal') void services.location.deliverFixes([fix]);
  }, TICK_INTERVAL_MS);

  return { device, scenario, services };
}
