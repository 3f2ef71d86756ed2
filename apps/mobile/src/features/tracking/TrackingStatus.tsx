import type { TrackingState } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { StatusChip } from '../../ui/StatusChip';
import { SPACING, type ColorName } from '../../ui/theme';
import { getStateLabel } from './getStateLabel';

const STATE_COLORS: Record<TrackingState, ColorName> = {
  resting: 'secondaryText',
  logging: 'positive',
  indoor: 'info',
  paused: 'accent',
};

export const TrackingStatus = observer(function TrackingStatus(): ReactElement {
  const { trackingState, isGpsWeak } = useServices().tracking.snapshot;
  return (
    <View style={styles.row}>
      <StatusChip
        label={isGpsWeak ? 'Weak GPS' : getStateLabel(trackingState)}
        color={STATE_COLORS[trackingState]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
