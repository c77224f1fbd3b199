import { z } from 'zod';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { openJsonStore, type JsonStore } from '../storage/jsonStore';
import { MAX_SPEED_MS } from '../tracking/thresholds';
import { DISTANCE_UNITS, SPEED_UNITS } from '../units/units';

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

const settingsSchema = z.object({
  unit: z.enum(SPEED_UNITS).default('kmh'),
  decimals: z.int().min(0).max(2).default(2),
  distanceUnits: z.enum(DISTANCE_UNITS).default('auto'),
  layoutId: z.string().default('gauge'),
  hudMirror: z.boolean().default(true),
  textColor: hexColorSchema.default('#F2F7F6'),
  bgColor: hexColorSchema.default('#0A1416'),
  vibrate: z.boolean().default(true),
  sound: z.boolean().default(true),
  weightKg: z.number().positive().default(70),
  stepLengthM: z.number().positive().default(0.75),
  topSpeedMs: z.number().min(0).max(MAX_SPEED_MS).nullable().default(null),
  autoStartTrips: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export function openSettingsStore(storage: KeyValueStorage): Promise<JsonStore<Settings>> {
  return openJsonStore(storage, {
    key: 'settings',
    schema: settingsSchema,
    initialValue: settingsSchema.parse({}),
  });
}
