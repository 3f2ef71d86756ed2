import type { ErrorBoundaryProps } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SPACING, THEMES } from '../../ui/theme';
import { ThemeContext } from '../../ui/ThemeContext';

/** Replaces the root layout after a render error. The tracker runs outside React and continues. */
export const RecoveryScreen = observer(function RecoveryScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const { platform, settings } = useServices();
  const theme = THEMES[settings.values.theme];

  useEffect(() => platform.diagnostics.logError('renderScreen', error), [platform, error]);

  return (
    <ThemeContext value={theme}>
      <SafeAreaView style={[styles.screen, { backgroundColor: theme.colors.background }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="warning-outline"
            title="This screen could not be shown"
            message="Recording is not affected, and your hikes are safe."
          />
        </ScrollView>
        <View style={styles.actions}>
          <Button label="Try again" variant="primary" onPress={() => void retry()} />
        </View>
      </SafeAreaView>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  actions: { padding: SPACING.lg },
});
