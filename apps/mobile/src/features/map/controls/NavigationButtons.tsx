import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { ControlGroup } from './ControlGroup';

export function NavigationButtons({ onMark }: { onMark: () => void }): ReactElement {
  const buttons: { label: string; icon: IconName; onPress: () => void }[] = [
    { label: 'Routes', icon: 'trail-sign-outline', onPress: () => router.push('/routes') },
    { label: 'Waypoints', icon: 'location-outline', onPress: () => router.push('/waypoints') },
    { label: 'Mark', icon: 'add-circle-outline', onPress: onMark },
  ];
  return (
    <ControlGroup style={styles.row}>
      {buttons.map(({ label, icon, onPress }) => (
        <Touchable key={label} label={label} onPress={() => onPress()} style={styles.button}>
          <Icon name={icon} size={20} />
          <Text maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { fontSize: 11, fontWeight: '500' },
});
