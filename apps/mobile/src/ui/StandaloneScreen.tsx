import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from './theme';
import { useTheme } from './ThemeContext';

interface StandaloneScreenProps {
  /** Primary actions, fixed below the content. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that replaces the navigator. It has no header and uses no services. */
export function StandaloneScreen({ footer, children }: StandaloneScreenProps): ReactElement {
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: useTheme().colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.footer}>{footer}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
  footer: { gap: SPACING.sm, padding: SPACING.lg },
});
