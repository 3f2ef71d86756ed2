import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Banner } from '../../../ui/Banner';
import { useObservedWhileVisible } from '../../../ui/useObservedWhileVisible';

export const BackupReminder = observer(function BackupReminder(): ReactElement | null {
  const { backup } = useServices();
  const isReminderDue = useObservedWhileVisible(() => backup.isReminderDue);
  if (!isReminderDue) return null;
  return (
    <Banner
      icon="archive-outline"
      title="No backup for over a month"
      message="Some hikes exist only on this phone."
      action={{ label: 'Back up', onPress: () => router.push('/backup') }}
    />
  );
});
