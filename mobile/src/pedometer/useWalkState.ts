import { useRuntime } from '../runtime/useRuntime';
import { useVisibleStore } from '../runtime/useVisibleStore';
import type { WalkRecorderState } from './walkRecorder';

export function useWalkState<Selection>(
  selector: (state: WalkRecorderState) => Selection,
): Selection {
  return useVisibleStore(useRuntime().walkRecorder.store, selector);
}
