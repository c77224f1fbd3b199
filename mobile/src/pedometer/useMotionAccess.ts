import { useStore } from 'zustand';
import type { MotionAccess } from '../platform/stepCounter';
import { useRuntime } from '../runtime/useRuntime';

export function useMotionAccess(): MotionAccess {
  return useStore(useRuntime().access, (state) => state.motion);
}
