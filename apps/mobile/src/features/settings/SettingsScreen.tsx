import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DataSettings } from './DataSettings';
import { DisplaySettings } from './DisplaySettings';
import { RecordingSettings } from './RecordingSettings';

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices().platform.buildConfiguration;
  return (
    <Screen title="Settings">
      <DisplaySettings />
      <RecordingSettings />
      <DataSettings />
      <Text variant="caption" color="secondaryText" isCentered>
        Offline Hiking GPS Tracker · {appVersion}
      </Text>
    </Screen>
  );
}
