import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatFigure } from './StatFigure';
import type { Stat } from './StatGrid';
import { SPACING } from './theme';

/** Small labelled figures in one row, where a `StatGrid` would be too tall. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <StatFigure key={label} isCompact label={label} value={value} style={styles.cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1 },
});
