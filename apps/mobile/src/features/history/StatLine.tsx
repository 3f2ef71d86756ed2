import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { SummaryStat } from './listSummaryStats';

/** Small figures with icons in place of labels. The parent provides the accessible name. */
export function StatLine({ stats }: { stats: readonly SummaryStat[] }): ReactElement {
  return (
    <View style={styles.line}>
      {stats.map(({ label, icon, value }) => (
        <View key={label} style={styles.stat}>
          <Icon name={icon} size={13} color="secondaryText" />
          <Text variant="caption" color="secondaryText">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  stat: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
