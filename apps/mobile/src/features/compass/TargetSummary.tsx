import { computeDistanceM, type Position } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { formatBearing } from '../../ui/formatBearing';
import { Icon, type IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useRunAction } from '../../ui/useRunAction';
import type { CompassTarget } from './CompassStore';

const ICONS: Record<CompassTarget['kind'], IconName> = {
  member: 'person',
  waypoint: 'location',
  route: 'trail-sign',
};

interface TargetSummaryProps {
  target: CompassTarget;
  ownPosition: Position | null;
  bearingDeg: number | null;
}

export const TargetSummary = observer(function TargetSummary({
  target,
  ownPosition,
  bearingDeg,
}: TargetSummaryProps): ReactElement {
  const { compass, settings, waypoints } = useServices();
  const runAction = useRunAction();
  const details = ownPosition
    ? [
        settings.formatter.formatDistance(
          target.distanceM ?? computeDistanceM(ownPosition, target.position),
        ),
        bearingDeg === null ? 'Nearby' : formatBearing(bearingDeg),
      ]
    : ['Waiting for your position'];

  function clearTarget(): void {
    if (compass.selectedTarget) compass.clearTarget();
    else waypoints.clearTarget();
  }

  return (
    <View style={styles.row}>
      <Icon name={ICONS[target.kind]} color="info" />
      <View accessible style={styles.texts}>
        <Text variant="headline" numberOfLines={1}>
          {target.name}
        </Text>
        <View style={styles.details}>
          <Text variant="callout" color="info">
            {details.join(' · ')}
          </Text>
          {target.note !== undefined && (
            <Text variant="caption" color="secondaryText">
              {target.note}
            </Text>
          )}
        </View>
      </View>
      {target.kind !== 'route' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={`Stop pointing at ${target.name}`}
          onPress={() => runAction(clearTarget, 'Could not clear the target.')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
