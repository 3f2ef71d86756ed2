import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import type { Route } from '../../../storage/Route';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme';
import { useRunAction } from '../../../ui/useRunAction';
import { useStartFollowing } from '../useStartFollowing';
import { ImportStatus } from './ImportStatus';

export const RoutesScreen = observer(function RoutesScreen(): ReactElement {
  const { gpxImport, routes } = useServices();
  const runAction = useRunAction();
  useEffect(() => () => gpxImport.dismissOutcome(), [gpxImport]);

  const footer = (
    <>
      <ImportStatus />
      <Button
        label="Import GPX"
        icon="add"
        variant="primary"
        isDisabled={gpxImport.state.status === 'running'}
        onPress={() => runAction(() => gpxImport.importPickedFile(), 'Could not open the file.')}
      />
    </>
  );
  return (
    <Screen title="Routes" isScrollable={false} footer={footer}>
      <FlashList
        data={routes.routes}
        keyExtractor={(route) => route.id}
        renderItem={({ item }) => <RouteRow route={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<NavigationShortcuts />}
        ListEmptyComponent={
          <EmptyState
            icon="trail-sign-outline"
            title="No routes yet"
            message="Import a GPX file from any route planner. Following it needs no signal."
          />
        }
      />
    </Screen>
  );
});

const NavigationShortcuts = observer(function NavigationShortcuts(): ReactElement {
  const { navigation, settings, waypoints } = useServices();
  const startFollowing = useStartFollowing();
  return (
    <View style={styles.shortcuts}>
      <Section>
        {navigation.routeName !== null && (
          <ListRow
            icon="navigate"
            color="info"
            title="Following"
            subtitle={navigation.routeName}
            onPress={() => router.push('/routes/following')}
          />
        )}
        <ListRow
          icon="arrow-undo-outline"
          title="Backtrack"
          subtitle="Retrace this walk to its start"
          onPress={() => startFollowing(() => navigation.startBacktrack())}
        />
        <ListRow
          icon="location-outline"
          title="Waypoints"
          value={settings.formatter.formatNumber(waypoints.waypoints.length)}
          onPress={() => router.push('/waypoints')}
        />
      </Section>
    </View>
  );
});

const RouteRow = observer(function RouteRow({ route }: { route: Route }): ReactElement {
  const { formatter } = useServices().settings;
  const ascent = route.ascentM === null ? '' : ` · ${formatter.formatAltitude(route.ascentM)} up`;
  return (
    <ListCard
      icon="trail-sign-outline"
      title={route.name}
      subtitle={formatter.formatDistance(route.distanceM) + ascent}
      onPress={() => router.push(`/routes/${route.id}`)}
    />
  );
});

const styles = StyleSheet.create({
  shortcuts: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
