import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo } from 'react';

import { useServices } from '../../../ServicesContext';
import { ListRow } from '../../../ui/ListRow';
import { useRunAction } from '../../../ui/useRunAction';
import { buildLineGeometry } from '../../map/geometry/buildLineGeometry';
import { getDownloadMapHref } from '../../offline-maps/getDownloadMapHref';
import { containsBounds, DOWNLOAD_MARGIN_M, padBounds } from '../../offline-maps/regionGeometry';
import { describeDownload } from '../../offline-maps/screens/describeDownload';
import { formatSize } from '../../offline-maps/screens/formatSize';
import type { RouteVertex } from '../geometry/measureRoute';

interface DownloadMapRowProps {
  name: string;
  vertices: readonly RouteVertex[];
}

/** Shows the size of the route's map, downloads it on one tap, and then shows the progress. */
export const DownloadMapRow = observer(function DownloadMapRow({
  name,
  vertices,
}: DownloadMapRowProps): ReactElement | null {
  const { offlineMaps, settings } = useServices();
  const runAction = useRunAction();
  const bounds = useMemo(() => buildLineGeometry(vertices).bounds, [vertices]);
  if (!bounds) return null;
  if (offlineMaps.isAreaDownloaded(bounds)) {
    return <ListRow icon="checkmark-circle" color="positive" title="Map downloaded" />;
  }
  const pendingRegion = offlineMaps.regions.find((region) => containsBounds(region, bounds));
  if (pendingRegion) return <DownloadProgressRow regionId={pendingRegion.id} />;

  const area = padBounds(bounds, DOWNLOAD_MARGIN_M);
  const estimate = offlineMaps.estimateDownload(area);
  const downloadScreenHref = getDownloadMapHref(bounds, name);

  function startDownload(): void {
    // Free space can have changed since the render. The download screen explains a refusal.
    if (offlineMaps.hasTileServer && offlineMaps.estimateDownload(area).result === 'allowed') {
      offlineMaps.startDownload(area, name);
    } else {
      router.push(downloadScreenHref);
    }
  }

  return (
    <ListRow
      icon="cloud-download-outline"
      title="Download map"
      value={
        estimate.result === 'tooLarge'
          ? 'Too large'
          : formatSize(estimate.sizeBytes, settings.formatter)
      }
      onPress={() => runAction(startDownload, 'Could not start the download.')}
    />
  );
});

const DownloadProgressRow = observer(function DownloadProgressRow({
  regionId,
}: {
  regionId: string;
}): ReactElement {
  const { offlineMaps, settings } = useServices();
  const download = describeDownload(offlineMaps.queue, regionId);
  const percent = download.state === 'active' ? Math.floor(download.fraction * 100) : null;
  return (
    <ListRow
      icon="cloud-download-outline"
      color={download.state === 'failed' ? 'danger' : undefined}
      title="Map not ready yet"
      subtitle={download.title}
      value={percent === null ? undefined : `${settings.formatter.formatNumber(percent)}%`}
      onPress={() => router.push(`/offline-maps/${regionId}`)}
    />
  );
});
