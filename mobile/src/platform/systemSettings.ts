export interface SystemSettings {
  /** Opens the page with this app's permissions. */
  openAppSettings(): Promise<void>;
  /** Opens the page with the device's location switch, or the nearest page that the OS allows. */
  openLocationSettings(): Promise<void>;
}
