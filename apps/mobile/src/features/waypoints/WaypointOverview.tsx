import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import type { Waypoint } from '../../storage/WaypointRepository';
import { Banner } from '../../ui/Banner';
import { StatGrid } from '../../ui/StatGrid';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { describeFixProblem } from '../routes/describeFixProblem';
import { listWaypointStats } from './listWaypointStats';
import { WaypointMap } from './WaypointMap';

/** Where `waypoint` lies relative to the hiker. */
export const WaypointOverview = observer(function WaypointOverview({
  waypoint,
}: {
  waypoint: Waypoint;
}): ReactElement {
  const services = useServices();
  const { formatter } = services.settings;
  const { snapshot, fixProblem, directionStats } = useObservedWhileVisible(() => ({
    snapshot: services.tracking.snapshot,
    fixProblem: describeFixProblem(services),
    directionStats: listWaypointStats(services, waypoint),
  }));
  const { altM, lastFix } = snapshot;
  const climbM = waypoint.altM === null || altM === null ? null : waypoint.altM - altM;
  const stats = [
    ...directionStats,
    { label: 'Altitude', value: formatter.formatAltitude(waypoint.altM) },
    { label: 'Height difference', value: formatter.formatAltitudeChange(climbM) },
  ];
  return (
    <>
      {fixProblem !== null && <Banner title={fixProblem} />}
      <WaypointMap waypoint={waypoint} fix={lastFix} />
      <StatGrid stats={stats} />
    </>
  );
});
