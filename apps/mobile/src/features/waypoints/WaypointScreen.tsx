import { router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { StatGrid } from '../../ui/StatGrid';
import { useRunAction } from '../../ui/useRunAction';
import { describeFixProblem } from '../routes/describeFixProblem';
import { useLivePosition } from '../tracking/useLivePosition';
import { listWaypointStats } from './listWaypointStats';
import { WaypointActions } from './WaypointActions';
import { WaypointMap } from './WaypointMap';

export const WaypointScreen = observer(function WaypointScreen(): ReactElement {
  useLivePosition();
  const { id } = useLocalSearchParams<{ id: string }>();
  const services = useServices();
  const runAction = useRunAction();
  const { compass, settings, tracking, waypoints } = services;
  const waypoint = waypoints.findWaypoint(id);

  if (!waypoint) {
    return (
      <Screen title="Waypoint">
        <EmptyState icon="location-outline" title="This waypoint was deleted." />
      </Screen>
    );
  }

  function startNavigating(): void {
    waypoints.setTarget(id);
    compass.clearTarget();
    router.dismissTo('/compass');
  }

  const fixProblem = describeFixProblem(services);
  const { altM } = tracking.snapshot;
  const climbM = waypoint.altM === null || altM === null ? null : waypoint.altM - altM;
  const stats = [
    ...listWaypointStats(services, waypoint),
    { label: 'Altitude', value: settings.formatter.formatAltitude(waypoint.altM) },
    { label: 'Height difference', value: settings.formatter.formatAltitudeChange(climbM) },
  ];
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
    <Screen title={waypoint.name} footer={footer}>
      {fixProblem !== null && <Banner title={fixProblem} />}
      <WaypointMap waypoint={waypoint} fix={tracking.lastFix} />
      <StatGrid stats={stats} />
      <WaypointActions waypoint={waypoint} />
    </Screen>
  );
});
