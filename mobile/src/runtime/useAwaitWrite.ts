import { useRuntime } from './useRuntime';

export const WRITE_FAILURE_MESSAGE = 'Could not save the change. Free some storage and try again.';

/** Returns a function that shows a toast if `write` fails, and resolves to whether it succeeded. */
export function useAwaitWrite(): (write: Promise<void>) => Promise<boolean> {
  const { services, toasts } = useRuntime();
  return async (write) => {
    try {
      await write;
      return true;
    } catch (error) {
      services.logError('Storing a change failed', error);
      toasts.showToast({ message: WRITE_FAILURE_MESSAGE });
      return false;
    }
  };
}
