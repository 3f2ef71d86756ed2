import { type Href, router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppServices } from '../../AppServices';
import { useServices } from '../../ServicesContext';
import { describeStats } from '../../ui/describeStats';
import { Icon, type IconName } from '../../ui/Icon';
import type { Stat } from '../../ui/StatGrid';
import { StatRow } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { type ColorName, RADIUS, SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { useLivePosition } from '../tracking/useLivePosition';
import { listWaypointStats } from '../waypoints/listWaypointStats';
import { describeFixProblem } from './describeFixProblem';
import { describeGuidance } from './describeGuidance';
import { listNavigationStats } from './listNavigationStats';

interface CardProps {
  href: Href;
  icon: IconName;
  color: ColorName;
  name: string;
  status: string;
  stats: readonly Stat[];
}

/** The Now screen's summary of the target waypoint or the followed route. */
export const NavigationCard = observer(function NavigationCard(): ReactElement | null {
  const services = useServices();
  const cardProps = useObservedWhileVisible(() => getCardProps(services));
  return cardProps && <Card {...cardProps} />;
});

function getCardProps(services: AppServices): CardProps | null {
  const waypoint = services.waypoints.target;
  if (waypoint) {
    return {
      href: `/waypoints/${waypoint.id}`,
      icon: 'location',
      color: 'info',
      name: waypoint.name,
      status: describeFixProblem(services) ?? 'Waypoint',
      stats: listWaypointStats(services, waypoint),
    };
  }
  const { guidance, routeName } = services.navigation;
  if (!guidance || routeName === null) return null;
  const isOffRoute = guidance.phase === 'offRoute';
  return {
    href: '/routes/following',
    icon: isOffRoute ? 'warning' : 'navigate',
    color: isOffRoute ? 'danger' : 'info',
    name: routeName,
    status: describeFixProblem(services) ?? describeGuidance(guidance, services.settings.formatter),
    stats: listNavigationStats(services),
  };
}

function Card({ href, icon, color, name, status, stats }: CardProps): ReactElement {
  useLivePosition();
  const { colors } = useTheme();
  return (
    <Touchable
      label={[name, status, describeStats(stats)].join(', ')}
      onPress={() => router.push(href)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.header}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="callout" color={color} style={styles.status}>
          {status}
        </Text>
        <Text variant="callout" color="secondaryText" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      </View>
      <View aria-hidden>
        <StatRow stats={stats} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  status: { flexShrink: 1, fontWeight: '600' },
  name: { flex: 1, textAlign: 'right' },
});
