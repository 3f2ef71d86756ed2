import type { TrackingState } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Text } from '../../ui/Text';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { FloorCalibrationButton } from './FloorCalibrationButton';

function getHint(trackingState: TrackingState, isInVehicle: boolean): string | null {
  if (trackingState === 'paused') return 'Nothing is recorded until you resume.';
  if (trackingState !== 'resting') return null;
  return isInVehicle
    ? 'Rides in a vehicle are not recorded.'
    : 'Recording starts by itself when you move.';
}

/** The compact layout leaves out the hint above the buttons. */
export const TrackingControls = observer(function TrackingControls({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement | null {
  const { access, tracking } = useServices();
  const { trackingState, floor, isInVehicle } = useObservedWhileVisible(() => tracking.snapshot);
  if (access.problem?.preventsRecording) return null;

  const hint = isCompact ? null : getHint(trackingState, isInVehicle);
  const isRecording = trackingState === 'logging' || trackingState === 'indoor';
  return (
    <>
      {hint !== null && (
        <Text variant="caption" color="secondaryText" isCentered>
          {hint}
        </Text>
      )}
      <ButtonRow>
        {trackingState === 'paused' ? (
          <Button
            label="Resume"
            icon="play"
            variant="primary"
            onPress={() => tracking.sendControl('resume')}
          />
        ) : (
          <Button label="Pause" icon="pause" onPress={() => tracking.sendControl('pause')} />
        )}
        {trackingState === 'resting' && (
          <Button
            label="Start now"
            icon="play"
            variant="primary"
            onPress={() => tracking.sendControl('start')}
          />
        )}
        {isRecording && floor !== null && <FloorCalibrationButton />}
      </ButtonRow>
    </>
  );
});
