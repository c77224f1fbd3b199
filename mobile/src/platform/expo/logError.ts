/** Writes to the device log (Logcat or Console). Nothing leaves the phone. */
export function logError(message: string, error: unknown): void {
  console.error(message, error);
}
