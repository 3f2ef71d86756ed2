import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo } from 'react';

import { useServices } from '../../../ServicesContext';
import { ListRow } from '../../../ui/ListRow';
import { buildLineGeometry } from '../../map/geometry/buildLineGeometry';
import { getDownloadMapHref } from '../../offline-maps/getDownloadMapHref';
import type { RouteVertex } from '../geometry/measureRoute';

interface DownloadMapRowProps {
  name: string;
  vertices: readonly RouteVertex[];
}

export const DownloadMapRow = observer(function DownloadMapRow({
  name,
  vertices,
}: DownloadMapRowProps): ReactElement | null {
  const { offlineMaps } = useServices();
  const bounds = useMemo(() => buildLineGeometry(vertices).bounds, [vertices]);
  if (!bounds) return null;
  if (offlineMaps.isAreaDownloaded(bounds)) {
    return <ListRow icon="checkmark-circle" color="positive" title="Map downloaded" />;
  }
  return (
    <ListRow
      icon="cloud-download-outline"
      title="Download map"
      onPress={() => router.push(getDownloadMapHref(bounds, name))}
    />
  );
});
