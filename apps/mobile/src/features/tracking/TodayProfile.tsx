import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { ElevationSparkline } from '../charts/ElevationSparkline';

const MIN_PROFILE_HEIGHT = 56;

/** Fills the space that the figures leave, and is omitted when that is too little. */
export const TodayProfile = observer(function TodayProfile(): ReactElement {
  const { tracking } = useServices();
  const todayPoints = useObservedWhileVisible(() => tracking.todayPoints);
  const { size, onLayout } = useLayoutSize();
  return (
    <View style={styles.space} onLayout={onLayout}>
      {size && size.height >= MIN_PROFILE_HEIGHT && (
        <View style={styles.profile}>
          {todayPoints.length > 1 ? (
            <ElevationSparkline points={todayPoints} />
          ) : (
            <Text variant="callout" color="secondaryText" isCentered>
              Today’s profile appears here as you walk.
            </Text>
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  space: { flexGrow: 1 },
  profile: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: SPACING.sm,
    bottom: SPACING.sm,
    justifyContent: 'center',
  },
});
