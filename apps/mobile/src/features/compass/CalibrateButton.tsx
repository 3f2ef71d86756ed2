import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { StatusChip } from '../../ui/StatusChip';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** The instructions stay open after `isNeeded` ends, to confirm that the calibration worked. */
export function CalibrateButton({ isNeeded }: { isNeeded: boolean }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      {isNeeded && (
        <Touchable label="Calibrate" onPress={() => setIsDialogOpen(true)} style={styles.button}>
          <StatusChip label="Calibrate" icon="infinite" color="accent" />
        </Touchable>
      )}
      {isDialogOpen && (
        <Dialog
          title={isNeeded ? 'The heading may be wrong' : 'The compass is calibrated'}
          message="Step away from cars, power lines and magnets, including magnetic phone cases. Then move the phone in a figure eight a few times."
          onClose={closeDialog}
        >
          <Button label="Done" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', marginRight: SPACING.md },
});
