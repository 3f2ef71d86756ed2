import { type ReactElement, useState } from 'react';

import { useServices } from '../../ServicesContext';
import type { Waypoint } from '../../storage/WaypointRepository';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { NameDialog } from '../../ui/NameDialog';
import { navigateBack } from '../../ui/navigateBack';
import { Section } from '../../ui/Section';
import { useRunAction } from '../../ui/useRunAction';

export function WaypointActions({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const { waypoints } = useServices();
  const runAction = useRunAction();
  const [dialog, setDialog] = useState<'rename' | 'delete' | 'deleteImported' | null>(null);
  const { id, name, sourceName } = waypoint;
  const closeDialog = (): void => setDialog(null);

  function deleteAndGoBack(deleteWaypoints: () => void): void {
    runAction(() => {
      deleteWaypoints();
      navigateBack();
    }, 'Could not delete.');
  }

  return (
    <>
      <Section footnote={sourceName === null ? undefined : `Imported from “${sourceName}”`}>
        <ListRow icon="create-outline" title="Rename" onPress={() => setDialog('rename')} />
        <ListRow
          icon="share-outline"
          title="Export GPX"
          onPress={() =>
            runAction(() => waypoints.exportWaypoints([waypoint]), 'Could not export.')
          }
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          title="Delete waypoint"
          onPress={() => setDialog('delete')}
        />
        {sourceName !== null && (
          <ListRow
            icon="trash-outline"
            color="danger"
            title="Delete all from this file"
            onPress={() => setDialog('deleteImported')}
          />
        )}
      </Section>
      {dialog === 'rename' && (
        <NameDialog
          title="Rename waypoint"
          initialName={name}
          onSave={(newName) => waypoints.renameWaypoint(id, newName)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this waypoint?"
          message={`“${name}” will be removed from this phone.`}
          confirmLabel="Delete"
          onConfirm={() => deleteAndGoBack(() => waypoints.deleteWaypoint(id))}
          onClose={closeDialog}
        />
      )}
      {dialog === 'deleteImported' && sourceName !== null && (
        <ConfirmDialog
          title="Delete these waypoints?"
          message={`All waypoints imported from “${sourceName}” will be removed from this phone.`}
          confirmLabel="Delete all"
          onConfirm={() => deleteAndGoBack(() => waypoints.deleteImportedWaypoints(sourceName))}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
