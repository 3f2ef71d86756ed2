import { router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { RenameButton } from '../../ui/RenameButton';
import { Screen } from '../../ui/Screen';
import { useRunAction } from '../../ui/useRunAction';
import { useLivePosition } from '../tracking/useLivePosition';
import { WaypointActions } from './WaypointActions';
import { WaypointOverview } from './WaypointOverview';

export const WaypointScreen = observer(function WaypointScreen(): ReactElement {
  useLivePosition();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { compass, waypoints } = useServices();
  const runAction = useRunAction();
  const waypoint = waypoints.findWaypoint(id);

  if (!waypoint) {
    return (
      <Screen title="Waypoint">
        <EmptyState icon="location-outline" title="This waypoint was deleted" />
      </Screen>
    );
  }

  function startNavigating(): void {
    waypoints.setTarget(id);
    compass.clearTarget();
    router.dismissTo('/compass');
  }

  const footer =
    waypoints.targetId === id ? (
      <Button
        label="Stop navigating"
        icon="close"
        onPress={() => runAction(() => waypoints.clearTarget(), 'Could not stop.')}
      />
    ) : (
      <Button
        label="Navigate"
        icon="navigate"
        variant="primary"
        onPress={() => runAction(startNavigating, 'Could not navigate.')}
      />
    );

  return (
    <Screen
      title={waypoint.name}
      headerActions={
        <RenameButton
          title="Rename waypoint"
          initialName={waypoint.name}
          onSave={(name) => waypoints.renameWaypoint(id, name)}
        />
      }
      footer={footer}
    >
      <WaypointOverview waypoint={waypoint} />
      <WaypointActions waypoint={waypoint} />
    </Screen>
  );
});
