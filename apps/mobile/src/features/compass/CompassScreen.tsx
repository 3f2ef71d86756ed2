import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { StatGrid } from '../../ui/StatGrid';
import { SPACING } from '../../ui/theme';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { formatAccuracy } from '../safety/position/formatAccuracy';
import { LocationAccessBanner } from '../safety/position/LocationAccessBanner';
import { useDisplayedFix } from '../safety/position/useDisplayedFix';
import { CalibrateButton } from './CalibrateButton';
import { CompassDial } from './CompassDial';
import { computeTargetBearingDeg } from './computeTargetBearingDeg';
import { getSensorStatus } from './getSensorStatus';
import { PositionButton } from './PositionButton';
import { TargetSummary } from './TargetSummary';
import { useThrottledHeading } from './useThrottledHeading';

const STATUS_UPDATE_INTERVAL_MS = 500;

export const CompassScreen = observer(function CompassScreen(): ReactElement {
  const { compass, navigation, settings } = useServices();
  const { formatter } = settings;
  const sensorStatus = useThrottledHeading(STATUS_UPDATE_INTERVAL_MS, 'ready', getSensorStatus);
  const fix = useDisplayedFix();
  const target = useObservedWhileVisible(() => compass.selectedTarget ?? navigation.compassTarget);
  const targetBearingDeg = fix && target && computeTargetBearingDeg(fix, target);
  const stats = [
    { label: 'Speed', value: formatter.formatSpeed(fix && !fix.isStale ? fix.speedMps : null) },
    { label: 'GPS accuracy', value: formatAccuracy(fix, formatter) },
  ];

  return (
    <Screen
      isTab
      title="Compass"
      headerActions={<CalibrateButton isNeeded={sensorStatus === 'uncalibrated'} />}
    >
      <View style={styles.content}>
        <LocationAccessBanner />
        {sensorStatus === 'unavailable' && (
          <Banner
            title="Compass unavailable"
            message="This phone reports no magnetic field, so the dial does not turn."
          />
        )}
        {target && (
          <TargetSummary target={target} ownPosition={fix} bearingDeg={targetBearingDeg} />
        )}
        <CompassDial targetBearingDeg={targetBearingDeg} />
        <StatGrid stats={stats} />
        <PositionButton fix={fix} />
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm },
});
