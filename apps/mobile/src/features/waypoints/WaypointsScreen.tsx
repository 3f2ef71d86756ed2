import type { Position } from '@hiking/tracker';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../ServicesContext';
import type { Waypoint } from '../../storage/WaypointRepository';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListCard } from '../../ui/ListCard';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { useRunAction } from '../../ui/useRunAction';
import { EXPORT_FAILURE_MESSAGE } from '../export/exportFootprints';
import { describeFixProblem } from '../routes/describeFixProblem';
import { getCurrentFix } from '../routes/getCurrentFix';
import { useLivePosition } from '../tracking/useLivePosition';
import { listWaypointStats } from './listWaypointStats';
import { MarkWaypointDialog } from './MarkWaypointDialog';

export const WaypointsScreen = observer(function WaypointsScreen(): ReactElement {
  useLivePosition();
  const { waypoints } = useServices();
  const runAction = useRunAction();
  const isEmpty = waypoints.waypoints.length === 0;
  const exportButton = !isEmpty && (
    <IconButton
      icon="share-outline"
      label="Export waypoints"
      onPress={() =>
        runAction(() => waypoints.exportWaypoints(waypoints.waypoints), EXPORT_FAILURE_MESSAGE)
      }
    />
  );
  return (
    <Screen
      title="Waypoints"
      isScrollable={isEmpty}
      headerActions={exportButton}
      footer={<MarkPositionButton />}
    >
      {isEmpty ? (
        <EmptyState
          icon="location-outline"
          title="No waypoints yet"
          message="Mark the car, your camp or a water source to find it again. To mark another place, touch and hold the Map."
        />
      ) : (
        <FlashList
          data={waypoints.waypoints}
          keyExtractor={(waypoint) => waypoint.id}
          renderItem={({ item }) => <WaypointRow waypoint={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
});

const WaypointRow = observer(function WaypointRow({
  waypoint,
}: {
  waypoint: Waypoint;
}): ReactElement {
  const services = useServices();
  const stats = useObservedWhileVisible(() =>
    services.tracking.lastFix ? listWaypointStats(services, waypoint) : [],
  );
  const details = [...stats.map(({ value }) => value), waypoint.sourceName].filter(Boolean);
  const isTarget = waypoint.id === services.waypoints.targetId;
  return (
    <ListCard
      icon={isTarget ? 'navigate' : 'location-outline'}
      color={isTarget ? 'info' : undefined}
      title={waypoint.name}
      subtitle={details.join(' · ') || undefined}
      onPress={() => router.push(`/waypoints/${waypoint.id}`)}
    />
  );
});

const MarkPositionButton = observer(function MarkPositionButton(): ReactElement {
  const services = useServices();
  // Captured at the press, because the hiker can walk on while typing the name.
  const [marked, setMarked] = useState<{ position: Position; altM: number | null } | null>(null);
  const { fix, fixProblem } = useObservedWhileVisible(() => ({
    fix: getCurrentFix(services),
    fixProblem: describeFixProblem(services),
  }));
  return (
    <>
      {!fix && (
        <Text variant="callout" color="secondaryText" isCentered>
          {fixProblem}
        </Text>
      )}
      <Button
        label="Mark my position"
        icon="location"
        variant="primary"
        isDisabled={!fix}
        onPress={() => setMarked(fix && { position: fix, altM: services.tracking.snapshot.altM })}
      />
      {marked && <MarkWaypointDialog {...marked} onClose={() => setMarked(null)} />}
    </>
  );
});
