import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useRunAction } from '../../../ui/useRunAction';
import { formatBackupDate } from './formatBackupDate';
import { OutcomeBanner } from './OutcomeBanner';

export const BackupOverview = observer(function BackupOverview(): ReactElement {
  const services = useServices();
  const runAction = useRunAction();
  const { backup, restore, settings } = services;
  const { lastBackupAt } = settings.values;

  function startBackup(): Promise<void> {
    restore.resetRestore();
    return backup.shareBackup();
  }

  function startRestore(): Promise<void> {
    backup.resetBackup();
    return restore.validatePickedFile();
  }

  const footer = (
    <>
      <Button
        label="Back up everything"
        icon="share-outline"
        variant="primary"
        onPress={() => runAction(startBackup, 'Could not back up.')}
      />
      <Button
        label="Restore from a backup"
        icon="download-outline"
        onPress={() => runAction(startRestore, 'Could not open the file.')}
      />
    </>
  );
  return (
    <Screen title="Backup and restore" footer={footer}>
      <OutcomeBanner />
      <EmptyState
        icon="archive-outline"
        title={
          lastBackupAt === null
            ? 'No backup yet'
            : `Last backup: ${formatBackupDate(lastBackupAt, services)}`
        }
        message="The app keeps no cloud copy. Save each backup somewhere other than this phone."
      />
      <Section footnote="Offline maps are not included. The file has no password: anyone who has it can see where you have been.">
        <ListRow
          icon="footsteps-outline"
          title="One zip file"
          subtitle="Footprints, routes, waypoints and settings"
        />
        <ListRow
          icon="document-outline"
          title="Opens in other apps"
          subtitle="It also holds a GPX file of each footprint"
        />
      </Section>
    </Screen>
  );
});
