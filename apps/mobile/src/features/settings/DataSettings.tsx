import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../ServicesContext';
import { DeleteRow } from '../../ui/DeleteRow';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useRunAction } from '../../ui/useRunAction';
import { deleteAllData } from './deleteAllData';

const PRIVACY_TEXT =
  'Your hikes are stored on this phone only. There is no account, no ads and no analytics. ' +
  'Map servers see the area that you view or download. In a team room, the relay sees your ' +
  'position while passing it on, and saves nothing.';

export function DataSettings(): ReactElement {
  const services = useServices();
  const runAction = useRunAction();

  function shareDiagnostics(): Promise<void> {
    const { buildConfiguration, diagnostics, sharing } = services.platform;
    const header = `Offline Hiking GPS Tracker ${buildConfiguration.appVersion} on ${Platform.OS} ${Platform.Version}`;
    return sharing.shareText([header, ...diagnostics.readEntries()].join('\n'));
  }

  return (
    <Section title="Your data" footnote={PRIVACY_TEXT}>
      <ListRow
        title="Backup and restore"
        icon="archive-outline"
        onPress={() => router.push('/backup')}
      />
      <ListRow
        title="Share diagnostics"
        subtitle="Errors and state changes, without positions or names"
        icon="pulse-outline"
        hasChevron={false}
        onPress={() => runAction(shareDiagnostics, 'Could not share the diagnostics.')}
      />
      <DeleteRow
        title="Delete all data"
        message="This removes every footprint, route, waypoint, offline map and setting from this phone. It cannot be undone."
        confirmLabel="Delete everything"
        onDelete={() => deleteAllData(services)}
      />
    </Section>
  );
}
