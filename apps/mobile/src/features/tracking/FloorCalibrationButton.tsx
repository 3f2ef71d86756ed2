import { FLOOR_HEIGHT_RANGE_M, isInRange } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { parseNumber } from '../../ui/parseNumber';
import { SIGNED_NUMBER_KEYBOARD } from '../../ui/SIGNED_NUMBER_KEYBOARD';
import { TextInputDialog } from '../../ui/TextInputDialog';
import { UserFacingError } from '../../ui/UserFacingError';

export const FloorCalibrationButton = observer(function FloorCalibrationButton(): ReactElement {
  const { settings, toasts, tracking } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function saveFloor(text: string): void {
    const { formatter } = settings;
    const floor = parseNumber(text, formatter.locale);
    const climbM = tracking.snapshot.indoorClimbM ?? 0;
    if (!Number.isInteger(floor) || floor === 0) {
      throw new UserFacingError('Enter a whole number other than 0, such as 3 or -1.');
    }
    if (!isInRange(climbM / floor, FLOOR_HEIGHT_RANGE_M)) {
      throw new UserFacingError(
        `That floor does not fit your climb of ${formatter.formatAltitude(climbM)}.`,
      );
    }
    tracking.calibrateFloor(floor);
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
