import type { Totals } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import { describeStats } from '../../../ui/describeStats';
import { Figure } from '../../../ui/Figure';
import { formatDuration } from '../../../ui/formatTime';
import { Text } from '../../../ui/Text';
import type { SummaryStat } from '../listSummaryStats';
import { StatLine } from '../StatLine';

interface TotalsSummaryProps {
  title: string;
  totals: Totals;
}

/** The sum of several footprints. */
export const TotalsSummary = observer(function TotalsSummary({
  title,
  totals,
}: TotalsSummaryProps): ReactElement {
  const { formatter } = useServices().settings;
  const distance = { label: 'Distance', value: formatter.formatDistance(totals.distanceM) };
  const stats: SummaryStat[] = [
    { label: 'Ascent', icon: 'arrow-up', value: formatter.formatAltitude(totals.ascentM) },
    { label: 'Moving time', icon: 'walk', value: formatDuration(totals.movingTimeMs) },
  ];
  return (
    <View accessible aria-label={`${title}, ${describeStats([distance, ...stats])}`}>
      <Text variant="caption" color="secondaryText">
        {title}
      </Text>
      <Figure value={distance.value} />
      <StatLine stats={stats} />
    </View>
  );
});
