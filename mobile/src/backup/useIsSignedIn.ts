import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime';

/** Whether deleting a record also removes it from a backup. */
export function useIsSignedIn(): boolean {
  return useStore(useRuntime().backup.store, ({ session }) => session?.state === 'active');
}
