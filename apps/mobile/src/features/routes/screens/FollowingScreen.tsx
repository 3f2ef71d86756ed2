import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { navigateBack } from '../../../ui/navigateBack';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useObservedWhileVisible } from '../../../ui/useObservedWhileVisible';
import { useRunAction } from '../../../ui/useRunAction';
import { useLivePosition } from '../../tracking/useLivePosition';
import { describeAlertProblem } from '../describeAlertProblem';
import { describeFixProblem } from '../describeFixProblem';
import { describeGuidance } from '../describeGuidance';
import { listNavigationStats } from '../listNavigationStats';
import { DownloadMapRow } from './DownloadMapRow';
import { RouteOverview } from './RouteOverview';

export const FollowingScreen = observer(function FollowingScreen(): ReactElement {
  useLivePosition();
  const services = useServices();
  const runAction = useRunAction();
  const { navigation } = services;
  const { routeName, session } = navigation;
  const { guidance, fixProblem, stats } = useObservedWhileVisible(() => ({
    guidance: navigation.guidance,
    fixProblem: describeFixProblem(services),
    stats: listNavigationStats(services),
  }));
  const { formatter } = services.settings;

  if (!session || !guidance || routeName === null) {
    return (
      <Screen title="Route">
        <EmptyState icon="trail-sign-outline" title="You are not following a route" />
      </Screen>
    );
  }

  function stopFollowing(): void {
    navigation.stopFollowing();
    navigateBack();
  }

  const vertices = session.index.getVertices();
  const isOffRoute = guidance.phase === 'offRoute';
  const doneStat = { label: 'Done', value: formatter.formatDistance(guidance.progressM) };
  const footer = (
    <ButtonRow>
      <Button
        label="Reverse"
        icon="swap-horizontal"
        onPress={() => runAction(() => navigation.reverseDirection(), 'Could not reverse.')}
      />
      <Button
        label="Stop"
        icon="close"
        onPress={() => runAction(stopFollowing, 'Could not stop.')}
      />
    </ButtonRow>
  );

  return (
    <Screen title={routeName} footer={footer}>
      <Banner
        icon={isOffRoute ? 'warning' : 'navigate'}
        color={isOffRoute ? 'danger' : 'info'}
        title={fixProblem ?? describeGuidance(guidance, formatter)}
        message={describeAlertProblem(services) ?? undefined}
      />
      <RouteOverview
        vertices={vertices}
        stats={[...stats, doneStat]}
        location={session.index.getLocationAt(guidance.progressM)}
      />
      <Section>
        <DownloadMapRow name={routeName} vertices={vertices} />
      </Section>
    </Screen>
  );
});
