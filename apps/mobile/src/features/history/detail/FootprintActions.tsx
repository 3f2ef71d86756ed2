import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Footprint } from '../../../storage/Footprint';
import { ListRow } from '../../../ui/ListRow';
import { navigateBack } from '../../../ui/navigateBack';
import { Section } from '../../../ui/Section';
import { DeleteFootprintDialog } from '../DeleteFootprintDialog';

export function FootprintActions({ footprint }: { footprint: Footprint }): ReactElement {
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  return (
    <>
      <Section>
        <ListRow
          title="Follow this footprint"
          icon="navigate-outline"
          onPress={() => router.push(`/routes/footprint/${footprint.id}`)}
        />
        <ListRow
          title="Delete"
          icon="trash-outline"
          color="danger"
          hasChevron={false}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Section>
      {isDeleteDialogOpen && (
        <DeleteFootprintDialog
          footprint={footprint}
          onDeleted={navigateBack}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
