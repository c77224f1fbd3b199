/** Either method rejects when its hardware fails. */
export interface AlertOutput {
  playTone(): Promise<void>;
  vibrate(): Promise<void>;
}
