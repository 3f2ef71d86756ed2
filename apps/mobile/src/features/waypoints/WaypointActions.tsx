import { type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import type { Waypoint } from '../../storage/WaypointRepository';
import { DeleteRow } from '../../ui/DeleteRow';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigateBack';
import { Section } from '../../ui/Section';
import { useRunAction } from '../../ui/useRunAction';
import { EXPORT_FAILURE_MESSAGE } from '../export/exportFootprints';

export function WaypointActions({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const { waypoints } = useServices();
  const runAction = useRunAction();
  const { id, name, sourceName } = waypoint;

  function deleteWaypoint(): void {
    waypoints.deleteWaypoint(id);
    navigateBack();
  }

  function deleteImportedWaypoints(fileName: string): void {
    waypoints.deleteImportedWaypoints(fileName);
    navigateBack();
  }

  return (
    <Section footnote={sourceName === null ? undefined : `Imported from “${sourceName}”`}>
      <ListRow
        icon="share-outline"
        title="Export GPX"
        hasChevron={false}
        onPress={() =>
          runAction(() => waypoints.exportWaypoints([waypoint]), EXPORT_FAILURE_MESSAGE)
        }
      />
      <DeleteRow
        title="Delete waypoint"
        message={`“${name}” will be removed from this phone.`}
        onDelete={deleteWaypoint}
      />
      {sourceName !== null && (
        <DeleteRow
          title="Delete all from this file"
          message={`All waypoints imported from “${sourceName}” will be removed from this phone.`}
          confirmLabel="Delete all"
          onDelete={() => deleteImportedWaypoints(sourceName)}
        />
      )}
    </Section>
  );
}
