import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';

interface ControlGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pill that floats above the map. */
export function ControlGroup({ style, children }: ControlGroupProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.group, colorStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { borderRadius: MIN_TARGET_SIZE / 2 + 1, borderWidth: 1 },
});
