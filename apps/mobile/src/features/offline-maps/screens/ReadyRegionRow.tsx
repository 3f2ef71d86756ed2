import { router } from 'expo-router';
import { DateTime } from 'luxon';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import type { MapRegion } from '../../../storage/MapRegionRepository';
import { formatDate } from '../../../ui/formatTime';
import { ListRow } from '../../../ui/ListRow';
import { formatSize } from './formatSize';

export const ReadyRegionRow = observer(function ReadyRegionRow({
  region,
}: {
  region: MapRegion;
}): ReactElement {
  const { formatter } = useServices().settings;
  const date = formatDate(region.date, formatter.locale, DateTime.DATE_MED);
  return (
    <ListRow
      icon="checkmark-circle"
      title={region.name}
      subtitle={`Ready · ${formatSize(region.sizeBytes, formatter)} · ${date}`}
      onPress={() => router.push(`/offline-maps/${region.id}`)}
    />
  );
});
