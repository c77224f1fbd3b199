import type { Core } from '../runtime/core';

export type AlertMonitor = null;

export function startAlertMonitor(_core: Core): AlertMonitor {
  return null;
}
