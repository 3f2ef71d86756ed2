import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { StormAlertRow } from '../safety/storm/StormAlertRow';
import { DataSettings } from './DataSettings';
import { DisplaySettings } from './DisplaySettings';
import { RecordingSettings } from './RecordingSettings';

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices().platform.buildConfiguration;
  return (
    <Screen title="Settings">
      <DisplaySettings />
      <RecordingSettings />
      <Section title="On the trail">
        <StormAlertRow />
        <ListRow
          title="Offline maps"
          icon="map-outline"
          onPress={() => router.push('/offline-maps')}
        />
      </Section>
      <DataSettings />
      <Text variant="caption" color="secondaryText" isCentered>
        Offline Hiking GPS Tracker · {appVersion}
      </Text>
    </Screen>
  );
}
