import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppServices } from '../../AppServices';
import { useServices } from '../../ServicesContext';
import { IconCaption } from '../../ui/IconCaption';
import { SPACING } from '../../ui/theme';
import { describeDaylight } from './daylight/describeDaylight';
import { describePressureTrend } from './storm/describePressure';
import { StormAlertLink } from './storm/StormAlertLink';

function describeStormAlert({ access, settings, stormAlert, tracking }: AppServices): string {
  if (!access.trackerCapabilities.hasBarometer) return 'Storm alert needs the barometer';
  if (tracking.trackingState === 'paused') return 'Storm alert is off while paused';
  return describePressureTrend(stormAlert.trend, settings.formatter);
}

/** The time until sunset, and the pressure trend or a link that turns the storm alert on. */
export const ConditionsLine = observer(function ConditionsLine(): ReactElement {
  const services = useServices();
  const { settings, stormAlert, time } = services;
  const daylight = services.daylight.current;
  const isDay = daylight?.phase === 'day' || daylight?.phase === 'polarDay';
  return (
    <View style={styles.line}>
      {daylight && (
        <IconCaption
          icon={isDay ? 'sunny-outline' : 'moon-outline'}
          text={describeDaylight(
            daylight,
            time.minuteStartMs,
            time.utcOffsetMin,
            settings.formatter.locale,
          )}
        />
      )}
      {stormAlert.isEnabled && (
        <IconCaption icon="speedometer-outline" text={describeStormAlert(services)} />
      )}
      <StormAlertLink />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
});
