import pLimit from 'p-limit';
import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import type { ReadonlyStore } from './readonlyStore';

/** A store whose state is one validated JSON value in key-value storage. */
export interface JsonStore<Value> extends ReadonlyStore<Value> {
  /** Stores the next value, then publishes it. A failed write rejects and changes nothing. */
  update(getNextValue: (value: Value) => Value): Promise<void>;
}

interface JsonStoreOptions<Value> {
  key: string;
  schema: ZodType<Value>;
  /** Written when `key` does not exist yet. */
  initialValue: Value;
}

/** Rejects when the stored value cannot be read, and leaves that value as it is. */
export async function openJsonStore<Value>(
  storage: KeyValueStorage,
  { key, schema, initialValue }: JsonStoreOptions<Value>,
): Promise<JsonStore<Value>> {
  const json = await storage.getItem(key);
  if (json === null) await storage.setItem(key, JSON.stringify(initialValue));
  const storedValue = json === null ? initialValue : schema.parse(JSON.parse(json));

  const { setState, ...store } = createStore<Value>(() => storedValue);
  const enqueue = pLimit(1);
  return {
    ...store,
    update: (getNextValue) =>
      enqueue(async () => {
        const nextValue = schema.parse(getNextValue(store.getState()));
        await storage.setItem(key, JSON.stringify(nextValue));
        setState(nextValue, true);
      }),
  };
}
