import type { ReactElement } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on Cancel, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  function handleConfirm(): void {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog {...dialogProps}>
      <ButtonRow>
        <Button label="Cancel" onPress={dialogProps.onClose} />
        <Button label={confirmLabel} variant="danger" onPress={handleConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
