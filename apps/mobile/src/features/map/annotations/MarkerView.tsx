import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, type ColorName } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';
import type { MapMarker } from '../MapMarker';

const LABEL_HEIGHT_PT = 22;

/** The shapes differ, because the Night theme has only one hue. */
const SYMBOLS: Record<MapMarker['kind'], { sizePt: number; color: ColorName; icon?: IconName }> = {
  member: { sizePt: 30, color: 'positive', icon: 'person' },
  waypoint: { sizePt: 28, color: 'text', icon: 'location' },
  finish: { sizePt: 26, color: 'info', icon: 'flag' },
  scrub: { sizePt: 18, color: 'text' },
  start: { sizePt: 14, color: 'positive' },
};

/** The symbol is at the center of the view, and the label is below it. */
export const MarkerView = memo(function MarkerView({
  marker,
}: {
  marker: MapMarker;
}): ReactElement {
  const { colors } = useTheme();
  const { sizePt, color, icon } = SYMBOLS[marker.kind];
  const symbolStyle = {
    width: sizePt,
    height: sizePt,
    backgroundColor: marker.isStale ? colors.background : colors[color],
    borderColor: marker.isStale ? colors.secondaryText : colors.background,
  };
  return (
    <View style={[styles.marker, marker.label !== undefined && styles.labelledMarker]}>
      <View style={[styles.symbol, symbolStyle]}>
        {icon && (
          <Icon name={icon} size={15} color={marker.isStale ? 'secondaryText' : 'onAccent'} />
        )}
      </View>
      {marker.label !== undefined && (
        <View style={[styles.label, { backgroundColor: colors.surface }]}>
          <Text
            variant="caption"
            color={marker.isStale ? 'secondaryText' : 'text'}
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.3}
            style={styles.labelText}
          >
            {marker.label}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  labelledMarker: { paddingTop: LABEL_HEIGHT_PT },
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  label: {
    justifyContent: 'center',
    height: LABEL_HEIGHT_PT,
    maxWidth: 180,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  labelText: { fontWeight: '600' },
});
