import { router } from 'expo-router';

/** Leaves the current screen. A screen that was opened by its URL has nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
