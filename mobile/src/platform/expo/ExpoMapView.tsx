export function ExpoMapView(): null {
  return null;
}
