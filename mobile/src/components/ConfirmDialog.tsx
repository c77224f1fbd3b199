import type { ReactElement } from 'react';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { ThemedText } from './ThemedText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called for either answer, before `onConfirm`. */
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} onDismiss={onClose}>
      <ThemedText color="secondaryText">{message}</ThemedText>
      <ButtonRow>
        <Button label="Cancel" variant="outlined" onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
