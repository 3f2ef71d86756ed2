import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Banner } from '../../../ui/Banner';

export const OutcomeBanner = observer(function OutcomeBanner(): ReactElement | null {
  const { backup, restore, settings } = useServices();
  if (backup.state.status === 'failed') {
    return <Banner color="danger" title="No backup was made" message={backup.state.message} />;
  }
  if (restore.state.status === 'failed') {
    return <Banner color="danger" title="Nothing was restored" message={restore.state.message} />;
  }
  if (restore.state.status !== 'completed') return null;

  const { footprintCount, routeCount, waypointCount } = restore.state.result;
  const countsByNoun = { footprint: footprintCount, route: routeCount, waypoint: waypointCount };
  const counts = settings.formatter.formatNonZeroCounts(countsByNoun);
  return (
    <Banner
      icon="checkmark-circle"
      color="positive"
      title="Backup restored"
      message={counts.length > 0 ? counts.join(', ') : undefined}
    />
  );
});
