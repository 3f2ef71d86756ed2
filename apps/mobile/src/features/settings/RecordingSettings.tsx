import { CALIBRATION_ALTITUDE_RANGE_M, FLOOR_HEIGHT_RANGE_M } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SIGNED_NUMBER_KEYBOARD } from '../../ui/SIGNED_NUMBER_KEYBOARD';
import { TextInputDialog } from '../../ui/TextInputDialog';
import { parseLengthM } from './parseLengthM';
import { parseStationaryTimeoutMin } from './parseStationaryTimeoutMin';

type DialogName = 'calibration' | 'timeout' | 'floorHeight';

export const RecordingSettings = observer(function RecordingSettings(): ReactElement {
  const { settings, tracking } = useServices();
  const { formatter, values } = settings;
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  function saveCalibration(text: string): void {
    tracking.calibrateAltitude(parseLengthM(text, formatter, CALIBRATION_ALTITUDE_RANGE_M));
  }

  function saveTimeout(text: string): void {
    const stationaryTimeoutMin = parseStationaryTimeoutMin(text, formatter.locale);
    settings.updateSettings({ stationaryTimeoutMin });
  }

  function saveFloorHeight(text: string): void {
    settings.updateSettings({ floorHeightM: parseLengthM(text, formatter, FLOOR_HEIGHT_RANGE_M) });
  }

  return (
    <>
      <Section title="Recording">
        <ListRow
          title="Calibrate altitude"
          value={formatter.formatAltitude(tracking.snapshot.altM)}
          onPress={() => setOpenDialog('calibration')}
        />
        <ListRow
          title="Stationary timeout"
          value={`${values.stationaryTimeoutMin} min`}
          onPress={() => setOpenDialog('timeout')}
        />
        <ListRow
          title="Floor height"
          value={formatter.formatAltitude(values.floorHeightM, 1)}
          onPress={() => setOpenDialog('floorHeight')}
        />
      </Section>
      {openDialog === 'calibration' && (
        <TextInputDialog
          title="Calibrate altitude"
          message="Enter the elevation from a signpost or a map. GPS will not adjust it for 30 minutes, and your ascent stays the same."
          label={`Known elevation (${formatter.shortUnit.symbol})`}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          onSave={saveCalibration}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'timeout' && (
        <TextInputDialog
          title="Stationary timeout"
          message="After you have been still for this long, GPS rests to save battery."
          label="Minutes"
          initialText={String(values.stationaryTimeoutMin)}
          keyboardType="number-pad"
          onSave={saveTimeout}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'floorHeight' && (
        <TextInputDialog
          title="Floor height"
          message={`Used to count floors indoors. Homes have about ${formatter.formatAltitude(3)} per floor, and offices about ${formatter.formatAltitude(4)}.`}
          label={`Height (${formatter.shortUnit.symbol})`}
          initialText={formatter.formatNumber(values.floorHeightM / formatter.shortUnit.lengthM, 1)}
          keyboardType="decimal-pad"
          onSave={saveFloorHeight}
          onClose={closeDialog}
        />
      )}
    </>
  );
});
