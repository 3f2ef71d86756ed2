import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppServices } from '../../AppServices';
import { useServices } from '../../ServicesContext';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { describeDaylight } from './daylight/describeDaylight';
import { describePressureTrend } from './storm/describePressure';
import { StormAlertLink } from './storm/StormAlertLink';

interface Condition {
  icon: IconName;
  text: string;
}

function getDaylightCondition({ daylight, settings, time }: AppServices): Condition | null {
  const { current } = daylight;
  if (!current) return null;
  return {
    icon:
      current.phase === 'day' || current.phase === 'polarDay' ? 'sunny-outline' : 'moon-outline',
    text: describeDaylight(
      current,
      time.minuteStartMs,
      time.utcOffsetMin,
      settings.formatter.locale,
    ),
  };
}

function getPressureCondition({
  access,
  settings,
  stormAlert,
  tracking,
}: AppServices): Condition | null {
  if (!stormAlert.isEnabled) return null;
  const icon = 'speedometer-outline';
  if (!access.trackerCapabilities.hasBarometer)
    return { icon, text: 'Storm alert needs the barometer' };
  if (tracking.trackingState === 'paused') return { icon, text: 'Storm alert is off while paused' };
  return { icon, text: describePressureTrend(stormAlert.trend, settings.formatter) };
}

/** The time until sunset, and the pressure trend or a link that turns the storm alert on. */
export const ConditionsLine = observer(function ConditionsLine(): ReactElement {
  const services = useServices();
  const conditions = [getDaylightCondition(services), getPressureCondition(services)];
  return (
    <View style={styles.line}>
      {conditions
        .filter((condition) => condition !== null)
        .map(({ icon, text }) => (
          <View key={icon} style={styles.condition}>
            <Icon name={icon} size={15} color="secondaryText" />
            <Text variant="caption" color="secondaryText" style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      <StormAlertLink />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  condition: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
