import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ConnectionState } from '../../platform/team/TeamRelay';
import { StatusChip } from '../../ui/StatusChip';
import { SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';

const CHIPS = {
  connected: { label: 'Connected', color: 'positive' },
  reconnecting: { label: 'Reconnecting', color: 'accent' },
  offline: { label: 'Offline', color: 'secondaryText' },
} as const;

export function ConnectionChip({ state }: { state: ConnectionState }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.container}>
      {state === 'connecting' ? (
        <ActivityIndicator aria-label="Connecting" color={colors.accent} />
      ) : (
        <StatusChip {...CHIPS[state]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: SPACING.md },
});
