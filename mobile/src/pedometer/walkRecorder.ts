import type { Core } from '../runtime/core';

export type WalkRecorder = null;

export function createWalkRecorder(_core: Core): WalkRecorder {
  return null;
}
