import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import { IconButton } from '../../../ui/IconButton';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SPACING } from '../../../ui/theme';
import { DistanceBars } from './DistanceBars';
import { formatPeriod } from './formatPeriod';
import { TotalsSummary } from './TotalsSummary';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

export const PeriodTotals = observer(function PeriodTotals(): ReactElement {
  const { history, settings } = useServices();
  const { periodTotals } = history;
  const { summary, unit, periodOffset } = periodTotals;
  const isCurrent = periodOffset === 0;
  return (
    <View style={styles.container}>
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(selectedUnit) => periodTotals.setUnit(selectedUnit)}
      />
      <View style={styles.row}>
        <View style={styles.summary}>
          <TotalsSummary
            title={isCurrent ? `This ${unit}` : formatPeriod(summary, settings.formatter.locale)}
            totals={summary.totals}
          />
        </View>
        <IconButton
          icon="chevron-back"
          label={`Previous ${unit}`}
          isDisabled={!periodTotals.hasEarlierFootprints}
          onPress={() => periodTotals.shiftPeriod(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={`Next ${unit}`}
          isDisabled={isCurrent}
          onPress={() => periodTotals.shiftPeriod(1)}
        />
      </View>
      <DistanceBars summary={summary} formatter={settings.formatter} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.md },
  summary: { flex: 1 },
});
