import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../ServicesContext';
import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { Text } from '../../ui/Text';
import type { PointRange } from '../charts/PointRange';
import { formatTimeRange } from '../history/formatTimeRange';

interface RangeSummaryProps {
  footprint: Footprint;
  points: readonly TrackPoint[];
  range: PointRange;
}

export const RangeSummary = observer(function RangeSummary({
  footprint,
  points,
  range,
}: RangeSummaryProps): ReactElement | null {
  const { formatter } = useServices().settings;
  const first = points[range.firstPointIndex];
  const last = points[range.lastPointIndex];
  if (!first || !last) return null;

  const times = { startedAt: first.t, endedAt: last.t };
  return (
    <View>
      <Text variant="headline">
        {formatTimeRange(times, footprint.utcOffsetMin, formatter.locale)}
      </Text>
      <Text variant="caption" color="secondaryText">
        Drag the handles to choose a time range.
      </Text>
    </View>
  );
});
