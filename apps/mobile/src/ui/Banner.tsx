import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING, type ColorName } from './theme';
import { useTheme } from './ThemeContext';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

/** A notice that stays while its cause lasts. */
export function Banner({
  title,
  message,
  icon = 'warning',
  color = 'accent',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={20} color={color} />
      <View accessible role="alert" style={styles.texts}>
        <Text variant="callout" style={styles.emphasis}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="callout" color="accent" isCentered style={styles.emphasis}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.surface,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  emphasis: { fontWeight: '600' },
  action: { justifyContent: 'center', maxWidth: '35%' },
});
