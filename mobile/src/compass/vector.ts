import type { Vector3 } from '../platform/compassSensors';

export function computeLength({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

/** Returns `from` at a `weight` of 0, and `to` at 1. */
export function interpolateNumber(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}

export function interpolateVector(from: Vector3, to: Vector3, weight: number): Vector3 {
  return {
    x: interpolateNumber(from.x, to.x, weight),
    y: interpolateNumber(from.y, to.y, weight),
    z: interpolateNumber(from.z, to.z, weight),
  };
}
