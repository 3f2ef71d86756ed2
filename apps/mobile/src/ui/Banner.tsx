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

/** A notice that stays while its cause lasts. Its whole surface is the target of `action`. */
export function Banner({
  title,
  message,
  icon = 'warning',
  color = 'accent',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = [
    StyleSheet.absoluteFill,
    { backgroundColor: colors.surface, borderRadius: RADIUS.surface },
  ];
  return (
    <View>
      {action ? (
        <Touchable
          label={action.label}
          accessibilityHint={title}
          onPress={() => action.onPress()}
          style={surfaceStyle}
        />
      ) : (
        <View style={surfaceStyle} />
      )}
      <View style={styles.content}>
        <Icon name={icon} size={20} color={color} />
        <View style={styles.body}>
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
            <Text aria-hidden variant="callout" color="accent" style={styles.emphasis}>
              {action.label}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
  },
  // The action wraps below the texts when both do not fit.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  texts: { maxWidth: '100%' },
  emphasis: { fontWeight: '600' },
});
