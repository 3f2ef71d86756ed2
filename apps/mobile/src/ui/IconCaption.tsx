import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorName, SPACING } from './theme';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconCaption({
  icon,
  text,
  color = 'secondaryText',
}: IconCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
