import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import type { MapRegion } from '../../../storage/MapRegionRepository';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useRunAction } from '../../../ui/useRunAction';
import { describeDownload } from './describeDownload';

/** The progress or failure of a region that is not ready, with Cancel and Try again. */
export const DownloadStatus = observer(function DownloadStatus({
  region,
}: {
  region: MapRegion;
}): ReactElement {
  const { offlineMaps, settings } = useServices();
  const runAction = useRunAction();
  const download = describeDownload(offlineMaps.queue, region.id);
  return (
    <View style={styles.status}>
      <View style={styles.heading}>
        <Text
          aria-live="polite"
          color={download.state === 'failed' ? 'danger' : 'text'}
          style={styles.title}
        >
          {download.title}
        </Text>
        {download.state === 'active' && (
          <Text color="secondaryText">
            {settings.formatter.formatNumber(Math.floor(download.fraction * 100))}%
          </Text>
        )}
      </View>
      {download.state === 'active' && (
        <ProgressBar label={`Download of ${region.name}`} fraction={download.fraction} />
      )}
      <Text variant="caption" color="secondaryText" style={styles.message}>
        {download.message}
      </Text>
      <ButtonRow>
        <Button
          label="Cancel"
          onPress={() =>
            runAction(() => offlineMaps.deleteRegion(region), 'Could not cancel the download.')
          }
        />
        {download.state === 'failed' && download.canRetry && (
          <Button
            label="Try again"
            variant="primary"
            onPress={() => offlineMaps.queue.retryDownload(region.id)}
          />
        )}
      </ButtonRow>
    </View>
  );
});

const styles = StyleSheet.create({
  status: { gap: SPACING.sm },
  heading: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  message: { marginBottom: SPACING.xs },
});
