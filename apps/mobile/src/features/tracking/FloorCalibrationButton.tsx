import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { SIGNED_NUMBER_KEYBOARD } from '../../ui/SIGNED_NUMBER_KEYBOARD';
import { TextInputDialog } from '../../ui/TextInputDialog';
import { parseFloor } from './parseFloor';

export const FloorCalibrationButton = observer(function FloorCalibrationButton(): ReactElement {
  const { settings, toasts, tracking } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function saveFloor(text: string): void {
    const { formatter } = settings;
    tracking.calibrateFloor(parseFloor(text, tracking.snapshot.indoorClimbM ?? 0, formatter));
    toasts.showToast(
      `Floor height is now ${formatter.formatAltitude(settings.values.floorHeightM, 1)}.`,
    );
  }

  return (
    <>
      <Button label="I am on floor…" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <TextInputDialog
          title="Which floor are you on?"
          message="Count from the floor where you came in, which is 0. This sets the floor height."
          label="I am on floor"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          onSave={saveFloor}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
});
