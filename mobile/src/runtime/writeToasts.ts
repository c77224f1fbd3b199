import type { ToastStore } from '../components/toastStore';
import type { RecordKind } from '../history/recordKind';
import type { ReadonlyStore } from '../storage/readonlyStore';

interface Recorder {
  store: ReadonlyStore<{ isWriteFailing: boolean }>;
  flushWrites(): Promise<boolean>;
}

/** Tells the user when the writes of `recorder` fail, and when they work again. */
export function showWriteToasts(toasts: ToastStore, kind: RecordKind, recorder: Recorder): void {
  function showWriteFailure(): void {
    toasts.showToast({
      message: `Could not save the ${kind}. Free some storage and keep Waymeter open.`,
      action: { label: 'Retry', onPress: retryWrites },
    });
  }

  async function retryWrites(): Promise<void> {
    if (!(await recorder.flushWrites())) showWriteFailure();
  }

  recorder.store.subscribe((state, previousState) => {
    if (state.isWriteFailing === previousState.isWriteFailing) return;
    if (state.isWriteFailing) showWriteFailure();
    else toasts.showToast({ message: 'Saving works again. Nothing was lost.' });
  });
}
