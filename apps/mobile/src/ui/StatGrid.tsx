import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatFigure } from './StatFigure';
import { SPACING } from './theme';
import { useTheme } from './ThemeContext';

export interface Stat {
  label: string;
  value: string;
}

/** Labelled figures in two columns. */
export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <StatFigure
          key={label}
          label={label}
          value={value}
          style={[styles.cell, { borderColor: colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: {
    width: '48%',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
