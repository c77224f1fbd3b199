import { useStore } from 'zustand';
import type { LocationAccess } from '../platform/location';
import { useRuntime } from '../runtime/useRuntime';

export function useLocationAccess(): LocationAccess {
  return useStore(useRuntime().access, (state) => state.location);
}
