import { groupSegments } from '@hiking/tracker';
import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo, useState } from 'react';

import type { CoreServices } from '../../../CoreServices';
import { useServices } from '../../../ServicesContext';
import type { RouteSegments } from '../../../storage/Route';
import { ChipPicker } from '../../../ui/ChipPicker';
import { EmptyState } from '../../../ui/EmptyState';
import { formatClockTime, formatDate } from '../../../ui/formatTime';
import { Screen } from '../../../ui/Screen';
import { getWalkSegments } from '../getWalkSegments';
import { RoutePreview } from './RoutePreview';

interface WalkOption {
  value: number;
  title: string;
  subtitle: string;
  routeName: string;
  distanceM: number;
  segments: RouteSegments;
}

function listWalkOptions(
  { footprints, settings }: Pick<CoreServices, 'footprints' | 'settings'>,
  footprintId: string,
): WalkOption[] {
  const footprint = footprints.findById(footprintId);
  if (!footprint) return [];
  const { formatter } = settings;
  const points = footprints.getPoints(footprintId);
  return groupSegments(footprint, points).map((walk, index) => ({
    value: index,
    title: formatClockTime(walk.startedAt, footprint.utcOffsetMin, formatter.locale),
    subtitle: formatter.formatDistance(walk.totals.distanceM),
    routeName: footprint.name ?? formatDate(footprint.date, formatter.locale),
    distanceM: walk.totals.distanceM,
    segments: getWalkSegments(points, walk),
  }));
}

/** Offers one walk of a footprint as a route. The longest is selected, not the walk to the car. */
export const FootprintRouteScreen = observer(function FootprintRouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const services = useServices();
  const walks = useMemo(() => listWalkOptions(services, id), [services, id]);
  const distancesM = walks.map(({ distanceM }) => distanceM);
  const [walkIndex, setWalkIndex] = useState(distancesM.indexOf(Math.max(...distancesM)));
  const walk = walks[walkIndex];

  if (!walk) {
    return (
      <Screen title="Footprint">
        <EmptyState icon="footsteps-outline" title="This footprint has no track to follow." />
      </Screen>
    );
  }
  return (
    <RoutePreview routeId={null} name={walk.routeName} segments={walk.segments}>
      {walks.length > 1 && (
        <ChipPicker label="Walk" options={walks} value={walkIndex} onChange={setWalkIndex} />
      )}
    </RoutePreview>
  );
});
