import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Banner } from '../../../ui/Banner';
import { ProgressBar } from '../../../ui/ProgressBar';
import type { UnitFormatter } from '../../../ui/UnitFormatter';
import type { ImportResult } from '../import/GpxImportStore';

/** For example `Imported 1 route and 3 waypoints`. */
function describeResult(
  { routeIds, waypointCount }: ImportResult,
  formatter: UnitFormatter,
): string {
  const parts = formatter.formatNonZeroCounts({ route: routeIds.length, waypoint: waypointCount });
  return `Imported ${parts.join(' and ')}`;
}

/** The progress of the running import, or the outcome of the last one. */
export const ImportStatus = observer(function ImportStatus(): ReactElement | null {
  const { gpxImport, settings } = useServices();
  const { state } = gpxImport;
  const resetImport = (): void => gpxImport.resetImport();

  function openResult({ routeIds }: ImportResult): void {
    resetImport();
    if (routeIds.length === 0) router.push('/waypoints');
    if (routeIds.length === 1) router.push(`/routes/${routeIds[0]}`);
  }

  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return (
        <>
          <Banner
            icon="document-outline"
            title="Importing…"
            action={{ label: 'Cancel', onPress: resetImport }}
          />
          <ProgressBar label="Import progress" fraction={state.percent / 100} />
        </>
      );
    case 'failed':
      return (
        <Banner
          color="danger"
          title="Nothing was imported"
          message={state.message}
          action={{ label: 'OK', onPress: resetImport }}
        />
      );
    case 'completed':
      return (
        <Banner
          icon="checkmark-circle"
          color="positive"
          title={describeResult(state.result, settings.formatter)}
          action={{
            label: state.result.routeIds.length > 1 ? 'OK' : 'Open',
            onPress: () => openResult(state.result),
          }}
        />
      );
  }
});
