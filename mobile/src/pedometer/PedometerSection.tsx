export function PedometerSection(): null {
  return null;
}
