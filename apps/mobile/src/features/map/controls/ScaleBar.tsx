import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMetersPerPt } from '../../../platform/maps/mercator';
import type { MapCamera } from '../../../platform/maps/TrackMapProps';
import { useServices } from '../../../ServicesContext';
import { Text } from '../../../ui/Text';
import { applyOpacity, SPACING } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';
import { selectScale } from '../geometry/selectScale';

export const ScaleBar = observer(function ScaleBar({
  camera,
}: {
  camera: MapCamera;
}): ReactElement {
  const { colors } = useTheme();
  const { formatter } = useServices().settings;
  const scale = selectScale(getMetersPerPt(camera.center.lat, camera.zoom), formatter);
  const label = `${formatter.formatNumber(scale.unitCount)} ${scale.unitSymbol}`;
  return (
    <View
      accessible
      aria-label={`Scale: ${label}`}
      style={[styles.scale, { backgroundColor: applyOpacity(colors.background, 0.8) }]}
    >
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <View style={[styles.bar, { width: scale.widthPt, borderColor: colors.text }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  scale: {
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
