import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Holds the one visible toast. A new toast replaces it. */
export interface ToastStore extends Omit<StoreApi<{ toast: Toast | null }>, 'setState'> {
  showToast(toast: Toast): void;
  dismissToast(): void;
}

export function createToastStore(): ToastStore {
  const { setState, ...store } = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    ...store,
    showToast: (toast) => setState({ toast }),
    dismissToast: () => setState({ toast: null }),
  };
}
