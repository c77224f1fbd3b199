import type { Core } from '../runtime/core';

export type Backup = null;

export function startBackup(_core: Core): Backup {
  return null;
}
