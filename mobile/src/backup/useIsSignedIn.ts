/** Whether deleting a record also removes it from a backup. */
export function useIsSignedIn(): boolean {
  return false;
}
