import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import type { Footprint } from '../../storage/Footprint';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { formatDate } from '../../ui/formatTime';
import { useRunAction } from '../../ui/useRunAction';

interface DeleteFootprintDialogProps {
  footprint: Footprint;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteFootprintDialog({
  footprint,
  onDeleted,
  onClose,
}: DeleteFootprintDialogProps): ReactElement {
  const { settings, tracking } = useServices();
  const runAction = useRunAction();
  const date = formatDate(footprint.date, settings.formatter.locale);

  function deleteFootprint(): void {
    tracking.deleteFootprint(footprint);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={footprint.name === null ? 'Delete this footprint?' : `Delete “${footprint.name}”?`}
      message={`Everything recorded on ${date} is removed from this phone. This cannot be undone.`}
      confirmLabel="Delete footprint"
      onConfirm={() => runAction(deleteFootprint, 'Could not delete the footprint.')}
      onClose={onClose}
    />
  );
}
