import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '../../../ServicesContext';
import { BackupOverview } from './BackupOverview';
import { ProgressScreen } from './ProgressScreen';
import { RestorePlanScreen } from './RestorePlanScreen';

export const BackupScreen = observer(function BackupScreen(): ReactElement {
  const { backup, restore } = useServices();
  // Leaving cancels, so that no share sheet or question appears over another screen.
  useEffect(
    () => (): void => {
      backup.resetBackup();
      restore.resetRestore();
    },
    [backup, restore],
  );

  if (backup.state.status === 'running') {
    return (
      <ProgressScreen
        title="Backing up"
        message="Keep this screen open. Recording continues."
        percent={backup.state.percent}
        onCancel={() => backup.resetBackup()}
      />
    );
  }
  if (restore.state.status === 'validating') {
    return (
      <ProgressScreen
        title="Checking the backup"
        message="Keep this screen open. Nothing changes until you confirm."
        percent={restore.state.percent}
        onCancel={() => restore.resetRestore()}
      />
    );
  }
  return restore.plan ? <RestorePlanScreen plan={restore.plan} /> : <BackupOverview />;
});
