import type { RecorderState } from '../trips/tripRecorder';
import { useRuntime } from './useRuntime';
import { useVisibleStore } from './useVisibleStore';

export function useRecorderState<Selection>(
  selector: (state: RecorderState) => Selection,
): Selection {
  return useVisibleStore(useRuntime().recorder.store, selector);
}
