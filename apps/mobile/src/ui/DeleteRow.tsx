import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';
import { useRunAction } from './useRunAction';

interface DeleteRowProps {
  /** With a question mark, also the title of the confirmation. */
  title: string;
  /** Says in the confirmation what is lost. */
  message: string;
  confirmLabel?: string;
  onDelete: () => unknown;
}

/** A row that asks for confirmation, calls `onDelete` and shows its failure. */
export function DeleteRow({
  title,
  message,
  confirmLabel = 'Delete',
  onDelete,
}: DeleteRowProps): ReactElement {
  const runAction = useRunAction();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-outline"
        color="danger"
        hasChevron={false}
        title={title}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`${title}?`}
          message={message}
          confirmLabel={confirmLabel}
          onConfirm={() => runAction(onDelete, 'Could not delete.')}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
