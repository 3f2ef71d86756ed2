import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { applyOpacity, RADIUS, SPACING, THEMES } from './theme';
import { useTheme } from './ThemeContext';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open while it is rendered. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const panelStyle = {
    marginTop: insets.top + SPACING.sm,
    marginBottom: insets.bottom + SPACING.sm,
    backgroundColor: colors.background,
    borderColor: colors.border,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View aria-modal onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="callout" color="secondaryText">
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: applyOpacity(THEMES.dark.colors.background, 0.7),
  },
  panel: {
    flexShrink: 1,
    marginHorizontal: SPACING.sm,
    borderRadius: RADIUS.surface * 2,
    borderWidth: 1,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
});
