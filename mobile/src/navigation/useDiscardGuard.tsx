import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { navigateBack } from './navigateBack';

interface DiscardGuard {
  /** Render this in the screen. */
  discardDialog: ReactNode;
  /** Goes back without asking, for use after a save. */
  leaveScreen(): void;
}

/** Asks before the user leaves a form that has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const [isAsking, setIsAsking] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, () => setIsAsking(true));

  function leaveScreen(): void {
    setIsLeaving(true);
    disablePrevention();
    navigateBack();
  }

  const discardDialog = isAsking && (
    <ConfirmDialog
      title="Discard changes?"
      message="What you typed has not been saved."
      confirmLabel="Discard"
      onConfirm={leaveScreen}
      onClose={() => setIsAsking(false)}
    />
  );
  return { discardDialog, leaveScreen };
}
