import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { IconCaption } from '../../ui/IconCaption';

/** Says on Now that the position is being shared. */
export const SharingStatus = observer(function SharingStatus(): ReactElement | null {
  const { session } = useServices().team;
  if (!session) return null;

  const isConnected = session.status.state === 'connected';
  return (
    <IconCaption
      icon="people"
      color={isConnected ? 'positive' : 'accent'}
      text={`Sharing position · ${isConnected ? session.roster.formatHeadCount() : 'no connection'}`}
    />
  );
});
