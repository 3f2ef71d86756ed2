import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../ServicesContext';
import { SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { LocationAccessBanner } from '../safety/position/LocationAccessBanner';
import { LiveMap } from './LiveMap';

/** The map stays below the status bar, because MapKit would offset its center by the inset. */
export const MapScreen = observer(function MapScreen(): ReactElement {
  const { problem } = useServices().access;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { size, onLayout } = useLayoutSize();
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {problem?.preventsRecording && (
        <View style={styles.banner}>
          <LocationAccessBanner />
        </View>
      )}
      <View testID="map-frame" onLayout={onLayout} style={styles.fill}>
        {size && <LiveMap size={size} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { padding: SPACING.sm },
});
