import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Text } from '../../ui/Text';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { FloorCalibrationButton } from './FloorCalibrationButton';

function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" isCentered>
      {text}
    </Text>
  );
}

export const TrackingControls = observer(function TrackingControls(): ReactElement | null {
  const { access, tracking } = useServices();
  const { trackingState, floor, isInVehicle } = useObservedWhileVisible(() => tracking.snapshot);
  if (access.problem?.preventsRecording) return null;

  const pauseButton = (
    <Button label="Pause" icon="pause" onPress={() => tracking.sendControl('pause')} />
  );
  switch (trackingState) {
    case 'paused':
      return (
        <>
          <Hint text="Nothing is recorded until you resume." />
          <Button
            label="Resume"
            icon="play"
            variant="primary"
            onPress={() => tracking.sendControl('resume')}
          />
        </>
      );
    case 'resting':
      return (
        <>
          <Hint
            text={
              isInVehicle
                ? 'Rides in a vehicle are not recorded.'
                : 'Recording starts by itself when you move.'
            }
          />
          <ButtonRow>
            {pauseButton}
            <Button
              label="Start now"
              icon="play"
              variant="primary"
              onPress={() => tracking.sendControl('start')}
            />
          </ButtonRow>
        </>
      );
    case 'logging':
    case 'indoor':
      return (
        <ButtonRow>
          {pauseButton}
          {floor !== null && <FloorCalibrationButton />}
        </ButtonRow>
      );
  }
});
