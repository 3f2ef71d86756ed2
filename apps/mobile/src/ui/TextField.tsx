import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TEXT_STYLES } from './theme';
import { useTheme } from './ThemeContext';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, style, ...props }: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const borderColor = errorMessage ? colors.danger : colors.border;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="callout" color="secondaryText">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.surface, borderColor },
          style,
        ]}
        {...props}
      />
      {errorMessage ? (
        <Text role="alert" variant="callout" color="danger">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    ...TEXT_STYLES.body,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.surface,
    borderWidth: 1,
  },
});
