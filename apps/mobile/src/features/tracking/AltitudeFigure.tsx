import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../ServicesContext';
import { Figure } from '../../ui/Figure';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';

export const AltitudeFigure = observer(function AltitudeFigure({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { settings, time, tracking } = useServices();
  const { altM, isAltitudeApproximate } = useObservedWhileVisible(() => tracking.snapshot);
  const label = altM !== null && isAltitudeApproximate ? 'Approximate altitude' : 'Altitude';
  const value = settings.formatter.formatAltitude(altM);
  return (
    <Touchable
      label={`${label}: ${value}`}
      accessibilityHint="Opens today's chart"
      onPress={() => router.push({ pathname: '/charts', params: { date: time.todayDate } })}
      style={styles.figure}
    >
      <Text variant="callout" color="secondaryText">
        {label}
      </Text>
      <Figure variant={isCompact ? 'compactHero' : 'hero'} value={value} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: '100%' } });
