import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from './Figure';
import { Text } from './Text';
import { SPACING } from './theme';
import { useTheme } from './ThemeContext';

export interface Stat {
  label: string;
  value: string;
}

/** Labelled figures in two columns. The accessible name of each is `label: value`. */
export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.cell, { borderColor: colors.border }]}
        >
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Figure value={value} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: { width: '48%', paddingVertical: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
