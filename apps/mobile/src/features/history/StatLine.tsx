import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCaption } from '../../ui/IconCaption';
import { SPACING } from '../../ui/theme';
import type { SummaryStat } from './listSummaryStats';

/** Small figures with icons in place of labels. The parent provides the accessible name. */
export function StatLine({ stats }: { stats: readonly SummaryStat[] }): ReactElement {
  return (
    <View style={styles.line}>
      {stats.map(({ label, icon, value }) => (
        <IconCaption key={label} icon={icon} text={value} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
