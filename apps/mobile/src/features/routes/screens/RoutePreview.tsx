import { ZERO_TOTALS } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { formatDuration } from '../../../ui/formatTime';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { measureRoute } from '../geometry/measureRoute';
import { estimateWalkingTimeMs } from '../guidance/estimateWalkingTimeMs';
import type { RouteToFollow } from '../NavigationStore';
import { useStartFollowing } from '../useStartFollowing';
import { DownloadMapRow } from './DownloadMapRow';
import { RouteOverview } from './RouteOverview';

interface RoutePreviewProps extends Omit<RouteToFollow, 'isReversed'> {
  headerActions?: ReactNode;
  lastRow?: ReactNode;
  /** Shown above the map. */
  children?: ReactNode;
}

/** The screen on which the hiker inspects a route, chooses the direction and starts following. */
export const RoutePreview = observer(function RoutePreview({
  headerActions,
  lastRow,
  children,
  ...route
}: RoutePreviewProps): ReactElement {
  const { navigation, settings } = useServices();
  const startFollowing = useStartFollowing();
  const [isReversed, setIsReversed] = useState(false);
  const { name, segments } = route;
  const { totals, vertices } = useMemo(
    () => measureRoute(segments, isReversed),
    [segments, isReversed],
  );

  const { formatter } = settings;
  const { distanceM, ascentM, descentM } = totals;
  const effort = { distanceM, ascentM: ascentM ?? 0, descentM: descentM ?? 0 };
  const stats = [
    { label: 'Distance', value: formatter.formatDistance(distanceM) },
    { label: 'Typical time', value: formatDuration(estimateWalkingTimeMs(effort, ZERO_TOTALS)) },
    { label: 'Ascent', value: formatter.formatAltitude(ascentM) },
    { label: 'Descent', value: formatter.formatAltitude(descentM) },
  ];
  const followButton = (
    <Button
      label={isReversed ? 'Follow in reverse' : 'Follow'}
      icon="navigate"
      variant="primary"
      onPress={() => startFollowing(() => navigation.followRoute({ ...route, isReversed }))}
    />
  );

  return (
    <Screen title={name} headerActions={headerActions} footer={followButton}>
      {children}
      <RouteOverview vertices={vertices} stats={stats} />
      <Section>
        <SwitchRow
          icon="swap-horizontal"
          title="Reverse direction"
          isOn={isReversed}
          onChange={setIsReversed}
        />
        <DownloadMapRow name={name} vertices={vertices} />
        {lastRow}
      </Section>
    </Screen>
  );
});
