import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';

import { Text } from './Text';
import { RADIUS, SPACING } from './theme';
import { useTheme } from './ThemeContext';
import { Touchable } from './Touchable';

interface ChipPickerProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; title: string; subtitle: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice from a row that scrolls sideways, across the margins of its `Screen`. */
export function ChipPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipPickerProps<Value>): ReactElement {
  const { colors } = useTheme();
  const scrollView = useRef<ScrollViewInstance>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - 2 * SPACING.xxl);
    scrollView.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const borderColor = isSelected ? colors.accent : colors.surface;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={`${option.title}, ${option.subtitle}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={(event) => isSelected && scrollToChip(event)}
            style={[styles.chip, { backgroundColor: colors.surface, borderColor }]}
          >
            <Text variant="callout" color={isSelected ? 'accent' : 'text'} style={styles.title}>
              {option.title}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.subtitle}>
              {option.subtitle}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.surface,
    borderWidth: 1.5,
  },
  title: { fontWeight: '600' },
  subtitle: { maxWidth: 160 },
});
