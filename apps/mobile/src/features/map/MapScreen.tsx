import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { LocationAccessBanner } from '../safety/position/LocationAccessBanner';
import { LiveMap } from './LiveMap';

/** The map stays below the status bar, because MapKit would offset its center by the inset. */
export function MapScreen(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { size, onLayout } = useLayoutSize();
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <View style={styles.banner}>
        <LocationAccessBanner />
      </View>
      <View testID="map-frame" onLayout={onLayout} style={styles.fill}>
        {size && <LiveMap size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { paddingHorizontal: SPACING.sm },
});
