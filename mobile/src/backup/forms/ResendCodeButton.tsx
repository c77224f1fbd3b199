import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useRuntime } from '../../runtime/useRuntime';
import { useServerAction } from '../serverHooks';

export function ResendCodeButton({
  requestCode,
}: {
  requestCode(): Promise<unknown>;
}): ReactElement {
  const { toasts } = useRuntime();
  const { mutate, isPending } = useServerAction(async () => {
    await requestCode();
    toasts.showToast({ message: 'A new code is on its way. Check your spam folder too.' });
  });
  return <Button label="Send a new code" variant="outlined" isBusy={isPending} onPress={mutate} />;
}
