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
