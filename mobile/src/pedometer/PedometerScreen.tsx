export function PedometerScreen(): null {
  return null;
}
