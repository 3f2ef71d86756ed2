import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { FIXED_BAR_MAX_FONT_SCALE, RADIUS, SPACING, type ColorName } from './theme';
import { useTheme } from './ThemeContext';

interface StatusChipProps {
  label: string;
  color?: ColorName;
  /** Defaults to a dot. */
  icon?: IconName;
}

export function StatusChip({
  label,
  color = 'secondaryText',
  icon,
}: StatusChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: useTheme().colors.surface }]}>
      <Icon name={icon ?? 'ellipse'} size={icon ? 16 : 10} color={color} />
      <Text
        variant="callout"
        color={color}
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
