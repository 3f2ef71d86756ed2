import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import type { DeviceAccessStatus } from '../../src/platform/access/DeviceAccess';
import { Section } from '../../src/ui/Section';
import { SegmentedControl } from '../../src/ui/SegmentedControl';
import { SwitchRow } from '../../src/ui/SwitchRow';
import type { SimulatedPhone } from '../simulation/SimulatedPhone';

const LOCATION_OPTIONS = [
  { value: 'always', label: 'Always' },
  { value: 'whenInUse', label: 'While using' },
  { value: 'denied', label: 'Never' },
] as const;

export const PhoneControls = observer(function PhoneControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement | null {
  const { deviceState } = phone;
  const { status } = phone.services.access;
  if (!status) return null;

  function updateAccess(changes: Partial<DeviceAccessStatus>): void {
    void phone.updateAccess(changes);
  }

  return (
    <>
      <Section title="Phone">
        <SwitchRow
          title="Network"
          isOn={deviceState.isOnline}
          onChange={(isOnline) => deviceState.updateState({ isOnline })}
        />
        <SwitchRow
          title="App in foreground"
          isOn={deviceState.isForeground}
          onChange={(isForeground) => deviceState.updateState({ isForeground })}
        />
        <SwitchRow
          title="Barometer"
          isOn={status.hasBarometer}
          onChange={(hasBarometer) => updateAccess({ hasBarometer })}
        />
        <SwitchRow
          title="Motion permission"
          isOn={status.motionPermission === 'granted'}
          onChange={(isOn) => updateAccess({ motionPermission: isOn ? 'granted' : 'denied' })}
        />
      </Section>
      <Section title="Location permission">
        <SegmentedControl
          label="Location permission"
          options={LOCATION_OPTIONS}
          value={status.locationPermission}
          onChange={(locationPermission) => updateAccess({ locationPermission })}
        />
        <SwitchRow
          title="Precise location"
          isOn={status.isLocationPrecise}
          onChange={(isLocationPrecise) => updateAccess({ isLocationPrecise })}
        />
        <SwitchRow
          title="Location services"
          isOn={status.areLocationServicesEnabled}
          onChange={(areLocationServicesEnabled) => updateAccess({ areLocationServicesEnabled })}
        />
      </Section>
    </>
  );
});
