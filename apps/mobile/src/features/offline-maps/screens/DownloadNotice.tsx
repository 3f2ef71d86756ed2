import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Banner } from '../../../ui/Banner';
import type { DownloadEstimate } from '../download/estimateDownload';
import { formatSize } from './formatSize';

/** Says why a download cannot start now, or is not needed. */
export const DownloadNotice = observer(function DownloadNotice({
  estimate,
}: {
  estimate: DownloadEstimate;
}): ReactElement | null {
  const { offlineMaps, platform, settings } = useServices();
  if (!offlineMaps.hasTileServer) {
    return (
      <Banner title="Downloads unavailable" message="This version of the app has no map server." />
    );
  }
  if (estimate.result === 'tooLarge') {
    return (
      <Banner
        color="danger"
        title="This area is too large"
        message="Zoom in on the map and download it in parts."
      />
    );
  }
  if (estimate.result === 'insufficientStorage') {
    const missingSize = formatSize(estimate.missingBytes, settings.formatter);
    return (
      <Banner
        color="danger"
        title="Not enough space"
        message={`Free up ${missingSize} on your phone, or choose a smaller area.`}
      />
    );
  }
  if (estimate.sizeBytes === 0) {
    return (
      <Banner
        icon="checkmark-circle"
        color="positive"
        title="Already downloaded"
        message="Your offline maps cover this area."
      />
    );
  }
  if (!platform.deviceState.isOnline) {
    return (
      <Banner
        icon="cloud-offline"
        title="You are offline"
        message="The download will start when you have a connection."
      />
    );
  }
  return null;
});
