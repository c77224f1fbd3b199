export function DisplaySection(): null {
  return null;
}
