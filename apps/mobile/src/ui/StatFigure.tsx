import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Figure } from './Figure';
import { Text } from './Text';

interface StatFigureProps {
  label: string;
  value: string;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled figure. Its accessible name is `label: value`. */
export function StatFigure({
  label,
  value,
  isCompact = false,
  style,
}: StatFigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={style}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Figure variant={isCompact ? 'headline' : 'figure'} value={value} />
    </View>
  );
}
