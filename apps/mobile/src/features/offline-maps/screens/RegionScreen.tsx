import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import type { MapRegion } from '../../../storage/MapRegionRepository';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { formatDate } from '../../../ui/formatTime';
import { NameDialog } from '../../../ui/NameDialog';
import { navigateBack } from '../../../ui/navigateBack';
import { Screen } from '../../../ui/Screen';
import { NO_VALUE } from '../../../ui/UnitFormatter';
import { useRunAction } from '../../../ui/useRunAction';
import { AreaSummary } from './AreaSummary';
import { DownloadStatus } from './DownloadStatus';
import { formatSize } from './formatSize';

/** One region: its progress while it downloads, then Rename and Delete. */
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
      footer={isReady ? <RegionActions region={region} /> : <DownloadStatus region={region} />}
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
    </Screen>
  );
});

function RegionActions({ region }: { region: MapRegion }): ReactElement {
  const { offlineMaps } = useServices();
  const runAction = useRunAction();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <ButtonRow>
        <Button label="Rename" onPress={() => setDialog('rename')} />
        <Button label="Delete" variant="danger" onPress={() => setDialog('delete')} />
      </ButtonRow>
      {dialog === 'rename' && (
        <NameDialog
          title="Rename map"
          initialName={region.name}
          onSave={(name) => offlineMaps.renameRegion(region.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this map?"
          message="You will need a connection to download it again. Your other maps stay complete."
          confirmLabel="Delete map"
          onConfirm={() =>
            runAction(() => offlineMaps.deleteRegion(region), 'The map could not be deleted.')
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}
