import { z } from 'zod';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { openJsonStore, type JsonStore } from '../storage/jsonStore';
import { MAX_SPEED_MS } from '../tracking/thresholds';

export const MAX_LIMIT_COUNT = 5;

const boundSchema = z.number().min(0).max(MAX_SPEED_MS).nullable();

const speedLimitSchema = z.object({
  id: z.string(),
  label: z.string(),
  minMs: boundSchema,
  maxMs: boundSchema,
  enabled: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
});

export type SpeedLimit = z.infer<typeof speedLimitSchema>;

export function openLimitsStore(storage: KeyValueStorage): Promise<JsonStore<SpeedLimit[]>> {
  return openJsonStore(storage, {
    key: 'speedLimits',
    schema: z.array(speedLimitSchema).max(MAX_LIMIT_COUNT),
    initialValue: [],
  });
}

export function removeLimit(limits: SpeedLimit[], id: string): SpeedLimit[] {
  return limits.filter((limit) => limit.id !== id);
}

/** Replaces the limit that has the ID of `limit`, or appends `limit` if there is none. */
export function upsertLimit(limits: SpeedLimit[], limit: SpeedLimit): SpeedLimit[] {
  if (!limits.some(({ id }) => id === limit.id)) return [...limits, limit];
  return limits.map((stored) => (stored.id === limit.id ? limit : stored));
}
