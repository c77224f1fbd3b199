import type { Unsubscribe } from './subscription';

/** A vector in device axes, which ignore screen rotation: x right, y top, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface CompassReading {
  /** The magnetic field in microtesla. */
  fieldUt: Vector3;
  /** Points away from the ground on both platforms; about 1 g long at rest. */
  upG: Vector3;
}

export interface CompassSensors {
  isAvailable(): Promise<boolean>;
  watchReadings(listener: (reading: CompassReading) => void): Unsubscribe;
}
