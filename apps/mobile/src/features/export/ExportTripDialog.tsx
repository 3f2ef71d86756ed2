import { useState, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import type { Footprint } from '../../storage/Footprint';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Dialog } from '../../ui/Dialog';
import { useRunAction } from '../../ui/useRunAction';
import { EXPORT_FAILURE_MESSAGE, exportFootprints } from './exportFootprints';
import { HideEndsSwitch } from './HideEndsSwitch';

interface ExportTripDialogProps {
  footprints: readonly Footprint[];
  onClose: () => void;
}

export function ExportTripDialog({ footprints, onClose }: ExportTripDialogProps): ReactElement {
  const services = useServices();
  const runAction = useRunAction();
  const [hidesEnds, setHidesEnds] = useState(false);

  function exportTrip(): Promise<void> {
    // iOS cannot present the share sheet while the dialog is being dismissed.
    return exportFootprints(services, footprints, { hidesEnds }).finally(onClose);
  }

  return (
    <Dialog
      title="Export trip"
      message="One GPX file, with a track for each day."
      onClose={onClose}
    >
      <HideEndsSwitch isOn={hidesEnds} onChange={setHidesEnds} />
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button
          label="Export GPX"
          variant="primary"
          onPress={() => runAction(exportTrip, EXPORT_FAILURE_MESSAGE)}
        />
      </ButtonRow>
    </Dialog>
  );
}
