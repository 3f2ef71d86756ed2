import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RADIUS, SPACING } from './theme';
import { useTheme } from './ThemeContext';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the target. The switch is drawn from theme colors, so that Night stays red. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.accent : colors.border },
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.secondaryText }]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} accessory={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: SPACING.xs,
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
