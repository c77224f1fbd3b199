import type { Core } from '../runtime/core';

export function controlAutomaticTrips(_core: Core): void {}
