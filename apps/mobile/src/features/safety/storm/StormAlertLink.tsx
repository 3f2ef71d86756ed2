import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Dialog } from '../../../ui/Dialog';
import { Icon } from '../../../ui/Icon';
import { IconCaption } from '../../../ui/IconCaption';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useRunAction } from '../../../ui/useRunAction';

const LABEL = 'Storm alert is off';

/** Offers the alert while Resting, which is the only state in which it can measure. */
export const StormAlertLink = observer(function StormAlertLink(): ReactElement {
  const { access, stormAlert, tracking } = useServices();
  const runAction = useRunAction();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const isOffered =
    !stormAlert.isEnabled &&
    !access.problem?.preventsRecording &&
    access.trackerCapabilities.hasBarometer &&
    tracking.trackingState === 'resting';

  function enableAlert(): void {
    closeDialog();
    runAction(() => stormAlert.setEnabled(true), 'Could not turn on the storm alert.');
  }

  return (
    <>
      {isOffered && (
        <Touchable label={LABEL} onPress={() => setIsDialogOpen(true)} style={styles.link}>
          <IconCaption icon="thunderstorm-outline" text={LABEL} />
          <Icon name="chevron-forward" size={13} color="accent" />
        </Touchable>
      )}
      {isDialogOpen && (
        <Dialog
          title="Storm alert"
          message="Get a warning when the air pressure falls fast while you stay at camp or in a hut. It needs no signal. It can miss a summer thunderstorm."
          onClose={closeDialog}
        >
          <ButtonRow>
            <Button label="Not now" onPress={closeDialog} />
            <Button label="Turn on" variant="primary" onPress={enableAlert} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    // The touch target overlaps the adjacent lines, so the link takes the height of one line.
    marginVertical: -SPACING.lg,
    paddingVertical: SPACING.lg,
  },
});
