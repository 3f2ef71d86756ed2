import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Banner } from '../../../ui/Banner';
import { DeleteRow } from '../../../ui/DeleteRow';
import { formatDate } from '../../../ui/formatTime';
import { navigateBack } from '../../../ui/navigateBack';
import { RenameButton } from '../../../ui/RenameButton';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { NO_VALUE } from '../../../ui/UnitFormatter';
import { AreaSummary } from './AreaSummary';
import { DownloadStatus } from './DownloadStatus';
import { formatSize } from './formatSize';

/** One region: its progress while it downloads, and then its size and date. */
export const RegionScreen = observer(function RegionScreen(): ReactElement | null {
  const { offlineMaps, settings } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const region = offlineMaps.regions.find((candidate) => candidate.id === id);

  useEffect(() => {
    if (!region) navigateBack();
  }, [region]);

  if (!region) return null;
  const { formatter } = settings;
  const isReady = region.status === 'ready';
  const size = isReady ? formatSize(region.sizeBytes, formatter) : NO_VALUE;
  return (
    <Screen
      title={region.name}
      headerActions={
        <RenameButton
          title="Rename map"
          initialName={region.name}
          onSave={(name) => offlineMaps.renameRegion(id, name)}
        />
      }
      footer={!isReady && <DownloadStatus region={region} />}
    >
      <AreaSummary bounds={region} sizeStat={{ label: 'Size', value: size }} />
      {isReady && (
        <Banner
          icon="checkmark-circle"
          color="positive"
          title="Ready"
          message={`This map works without signal. Downloaded on ${formatDate(region.date, formatter.locale)}.`}
        />
      )}
      {isReady && (
        <Section>
          <DeleteRow
            title="Delete map"
            message="You will need a connection to download it again. Your other maps stay complete."
            onDelete={() => offlineMaps.deleteRegion(region)}
          />
        </Section>
      )}
    </Screen>
  );
});
