import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { RADIUS } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';

interface PositionViewProps {
  /** The heading relative to the top of the screen, or null when it is unknown. */
  rotationDeg: number | null;
  isStale: boolean;
}

/** The current position: a dot, hollow when stale, with an arrowhead for the heading. */
export function PositionView({ rotationDeg, isStale }: PositionViewProps): ReactElement {
  const { colors } = useTheme();
  const dotStyle = isStale
    ? { backgroundColor: colors.background, borderColor: colors.secondaryText }
    : { backgroundColor: colors.info, borderColor: colors.background };
  return (
    <View style={styles.frame}>
      {rotationDeg !== null && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.heading,
            { transform: [{ rotate: `${rotationDeg}deg` }] },
          ]}
        >
          <Icon name="caret-up" size={22} color={isStale ? 'secondaryText' : 'info'} />
        </View>
      )}
      <View style={[styles.dot, dotStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  heading: { alignItems: 'center' },
  dot: { width: 22, height: 22, borderRadius: RADIUS.pill, borderWidth: 3 },
});
