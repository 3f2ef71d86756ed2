import { router, type Href } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import { useServices } from '../../../ServicesContext';
import type { MapLayer } from '../../../storage/Settings';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { getDownloadMapHref } from '../../offline-maps/getDownloadMapHref';
import { useUpdateSettings } from '../../settings/useUpdateSettings';
import { useAvailableLayers } from '../useAvailableLayers';

const LAYER_LABELS: Record<MapLayer, string> = { standard: 'Standard', topo: 'Topo', grid: 'Grid' };

interface MapOptionsDialogProps {
  visibleBounds: GeoBounds;
  onClose: () => void;
}

export const MapOptionsDialog = observer(function MapOptionsDialog({
  visibleBounds,
  onClose,
}: MapOptionsDialogProps): ReactElement {
  const { isOnline } = useServices().platform.deviceState;
  const updateSettings = useUpdateSettings();
  const { layers, onlineLayer } = useAvailableLayers();

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Dialog
      title="Map layers"
      message={
        isOnline ? undefined : 'Without a connection, only downloaded areas have a full map.'
      }
      onClose={onClose}
    >
      {layers.length > 1 && (
        <SegmentedControl
          label="Layer"
          options={layers.map((value) => ({ value, label: LAYER_LABELS[value] }))}
          value={onlineLayer}
          onChange={(mapLayer) => updateSettings({ mapLayer })}
        />
      )}
      <Section>
        <ListRow
          icon="cloud-download-outline"
          title="Download this area"
          onPress={() => openScreen(getDownloadMapHref(visibleBounds))}
        />
        <ListRow
          icon="map-outline"
          title="Offline maps"
          onPress={() => openScreen('/offline-maps')}
        />
      </Section>
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
});
