import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { FloorCalibrationButton } from './FloorCalibrationButton';

export const TrackingControls = observer(function TrackingControls(): ReactElement {
  const { access, tracking } = useServices();
  if (tracking.trackingState === 'paused') {
    return (
      <Button
        label="Resume"
        icon="play"
        variant="primary"
        onPress={() => tracking.sendControl('resume')}
      />
    );
  }
  return (
    <ButtonRow>
      <Button label="Pause" icon="pause" onPress={() => tracking.sendControl('pause')} />
      {tracking.trackingState === 'resting' && (
        <Button
          label="Start now"
          icon="play"
          variant="primary"
          isDisabled={access.trackerCapabilities.locationAccess === 'none'}
          onPress={() => tracking.sendControl('start')}
        />
      )}
      {tracking.snapshot.floor !== null && <FloorCalibrationButton />}
    </ButtonRow>
  );
});
