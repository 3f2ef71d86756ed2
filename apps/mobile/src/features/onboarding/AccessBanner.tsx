import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Banner } from '../../ui/Banner';
import { useRunAction } from '../../ui/useRunAction';

/** Names the missing permission or sensor that affects recording most. */
export const AccessBanner = observer(function AccessBanner({
  title,
}: {
  title?: string;
}): ReactElement | null {
  const { access, platform } = useServices();
  const runAction = useRunAction();
  const { problem } = access;
  if (!problem) return null;

  function requestPermissions(): void {
    runAction(() => access.requestPermissions(), 'Could not ask for access.');
  }

  function openSettings(): void {
    runAction(() => platform.deviceAccess.openSystemSettings(), 'Could not open Settings.');
  }

  const actions = {
    prompt: { label: 'Allow', onPress: requestPermissions },
    settings: { label: 'Open Settings', onPress: openSettings },
  };
  return (
    <Banner
      title={title ?? problem.title}
      message={problem.message}
      icon={problem.remedy ? 'warning' : 'information-circle'}
      color={problem.preventsRecording ? 'danger' : 'accent'}
      action={problem.remedy ? actions[problem.remedy] : undefined}
    />
  );
});
