import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { MIN_TARGET_SIZE, RADIUS } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';
import { Touchable } from '../../../ui/Touchable';

interface NorthArrowButtonProps {
  mapBearingDeg: number;
  isHeadingUp: boolean;
  onPress: () => void;
}

/** Points north, and switches between north-up and heading-up. */
export function NorthArrowButton({
  mapBearingDeg,
  isHeadingUp,
  onPress,
}: NorthArrowButtonProps): ReactElement {
  const { colors } = useTheme();
  const arrowStyle = {
    backgroundColor: isHeadingUp ? colors.accent : colors.surface,
    transform: [{ rotate: `${-mapBearingDeg}deg` }],
  };
  return (
    <Touchable
      role="switch"
      label="Heading up"
      aria-checked={isHeadingUp}
      onPress={() => onPress()}
    >
      <View style={[styles.arrow, arrowStyle]}>
        <Icon name="caret-up" size={16} color={isHeadingUp ? 'onAccent' : 'accent'} />
        <Text
          variant="headline"
          color={isHeadingUp ? 'onAccent' : 'text'}
          allowFontScaling={false}
          style={[styles.letter, { transform: [{ rotate: `${mapBearingDeg}deg` }] }]}
        >
          N
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  arrow: {
    width: MIN_TARGET_SIZE - 8,
    height: MIN_TARGET_SIZE - 8,
    margin: 4,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
  letter: { position: 'absolute', top: 13, lineHeight: 20 },
});
