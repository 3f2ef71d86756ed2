import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '../../ui/formatCoordinates';
import { formatAge } from '../../ui/formatTime';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import type { DisplayedFix } from '../safety/position/useDisplayedFix';

/** Shows the coordinates, and opens My position. */
export function PositionButton({ fix }: { fix: DisplayedFix | null }): ReactElement {
  const { colors } = useTheme();
  const coordinates = fix ? formatCoordinates(fix) : 'No GPS fix yet';
  const age = fix?.isStale ? ` · ${formatAge(fix.ageMs)}` : '';
  return (
    <Touchable
      label="My position"
      aria-valuetext={coordinates + age}
      onPress={() => router.push('/position')}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <View style={styles.texts}>
        <Text variant="caption" color={fix?.isStale ? 'accent' : 'secondaryText'}>
          My position{age}
        </Text>
        <Text variant="headline" color={fix && !fix.isStale ? 'text' : 'secondaryText'}>
          {coordinates}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.surface,
  },
  texts: { flex: 1, gap: 2 },
});
