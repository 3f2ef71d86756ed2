import { router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { Button } from '../../ui/Button';
import { ChipPicker } from '../../ui/ChipPicker';
import { EmptyState } from '../../ui/EmptyState';
import { formatDate } from '../../ui/formatTime';
import { Screen } from '../../ui/Screen';
import { StatGrid } from '../../ui/StatGrid';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { listSummaryStats } from '../history/listSummaryStats';
import { ScrubChart } from './ScrubChart';

const PICKER_FOOTPRINT_COUNT = 20;
const PICKER_DATE_FORMAT = { weekday: 'short', month: 'short', day: 'numeric' } as const;

/** Holds the scrub position, so that a scrub step does not render the picker. */
function FootprintChart(props: {
  footprint: Footprint;
  points: readonly TrackPoint[];
}): ReactElement {
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  return <ScrubChart {...props} scrubIndex={scrubIndex} onScrub={setScrubIndex} />;
}

/** Opens on the footprint of the `date` parameter, or else on the newest one. */
export const ChartsScreen = observer(function ChartsScreen(): ReactElement {
  const { footprints, settings, time } = useServices();
  const { formatter } = settings;
  const newestFootprints = useObservedWhileVisible(() =>
    footprints.listFootprints(PICKER_FOOTPRINT_COUNT),
  );
  const { date = newestFootprints[0]?.date ?? time.todayDate } = useLocalSearchParams<{
    date?: string;
  }>();
  const footprint = useObservedWhileVisible(() => footprints.findByDate(date));
  const points = useObservedWhileVisible(() =>
    footprint ? footprints.getPoints(footprint.id) : [],
  );
  const options = newestFootprints.map((option) => ({
    value: option.date,
    title:
      option.date === time.todayDate
        ? 'Today'
        : formatDate(option.date, formatter.locale, PICKER_DATE_FORMAT),
    subtitle: option.name ?? formatter.formatDistance(option.distanceM),
  }));

  return (
    <Screen
      title="Charts"
      footer={
        footprint && (
          <Button label="Show details" onPress={() => router.push(`/footprint/${footprint.id}`)} />
        )
      }
    >
      <ChipPicker
        label="Footprint"
        options={options}
        value={date}
        onChange={(selectedDate) => router.setParams({ date: selectedDate })}
      />
      {footprint ? (
        <>
          <FootprintChart key={footprint.id} footprint={footprint} points={points} />
          <StatGrid stats={listSummaryStats(footprint, formatter)} />
        </>
      ) : (
        <EmptyState
          icon="analytics-outline"
          title={date === time.todayDate ? 'No footprint today yet' : 'No footprint on this day'}
          message="Your chart appears as soon as you start moving."
        />
      )}
    </Screen>
  );
});
