import { useStore } from 'zustand';
import { useAwaitWrite } from '../runtime/useAwaitWrite';
import { useRuntime } from '../runtime/useRuntime';
import type { Settings } from './settings';

export function useSettings(): Settings {
  return useStore(useRuntime().settings);
}

/** Returns a function that stores `changes`, or shows a toast and resolves to false. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settings } = useRuntime();
  const awaitWrite = useAwaitWrite();
  return (changes) => awaitWrite(settings.update((current) => ({ ...current, ...changes })));
}
