import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { FIXED_BAR_MAX_FONT_SCALE, RADIUS, SPACING, type ColorName } from './theme';
import { useTheme } from './ThemeContext';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, Record<'fill' | 'outline' | 'content', ColorName>> = {
  primary: { fill: 'accent', outline: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', outline: 'border', content: 'text' },
  danger: { fill: 'surface', outline: 'border', content: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, outline, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[outline] }]}
    >
      {icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant="headline"
        color={content}
        isCentered
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    // Gives buttons with short labels equal shares of a `ButtonRow`.
    minWidth: 128,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
