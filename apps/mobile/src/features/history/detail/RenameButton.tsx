import { useState, type ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import type { Footprint } from '../../../storage/Footprint';
import { IconButton } from '../../../ui/IconButton';
import { NameDialog } from '../../../ui/NameDialog';

export function RenameButton({ footprint }: { footprint: Footprint }): ReactElement {
  const { footprints } = useServices();
  const [isDialogOpen, setDialogOpen] = useState(false);
  return (
    <>
      <IconButton icon="create-outline" label="Rename" onPress={() => setDialogOpen(true)} />
      {isDialogOpen && (
        <NameDialog
          isOptional
          title="Rename footprint"
          initialName={footprint.name ?? ''}
          onSave={(name) => footprints.renameFootprint(footprint.id, name)}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </>
  );
}
