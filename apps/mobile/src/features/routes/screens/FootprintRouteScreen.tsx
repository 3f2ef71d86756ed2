import { maxIndex } from 'd3-array';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { useServices } from '../../../ServicesContext';
import { ChipPicker } from '../../../ui/ChipPicker';
import { EmptyState } from '../../../ui/EmptyState';
import { formatClockTime, formatDate } from '../../../ui/formatTime';
import { Screen } from '../../../ui/Screen';
import { listRecordedWalks } from '../listRecordedWalks';
import { RoutePreview } from './RoutePreview';

/**
 * Offers one walk of a footprint as a route. The longest is selected, not the walk to the car. The
 * screen is no observer, so that today's walk is not measured again for each new point.
 */
export function FootprintRouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { footprints, settings } = useServices();
  const footprint = useMemo(() => footprints.findById(id), [footprints, id]);
  const walks = useMemo(
    () => (footprint ? listRecordedWalks(footprints, footprint) : []),
    [footprints, footprint],
  );
  const [walkIndex, setWalkIndex] = useState(maxIndex(walks, ({ totals }) => totals.distanceM));
  const walk = walks[walkIndex];

  if (!footprint || !walk) {
    return (
      <Screen title="Footprint">
        <EmptyState icon="footsteps-outline" title="This footprint has no track to follow" />
      </Screen>
    );
  }

  const { formatter } = settings;
  const name = footprint.name ?? formatDate(footprint.date, formatter.locale);
  const options = walks.map(({ startedAt }, index) => ({
    value: index,
    title: `Walk ${index + 1}`,
    subtitle: formatClockTime(startedAt, footprint.utcOffsetMin, formatter.locale),
  }));
  return (
    <RoutePreview routeId={null} name={name} walks={[walk]} segments={walk.segments}>
      {walks.length > 1 && (
        <ChipPicker label="Walk" options={options} value={walkIndex} onChange={setWalkIndex} />
      )}
    </RoutePreview>
  );
}
