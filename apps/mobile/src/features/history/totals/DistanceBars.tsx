import { maxIndex } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../../ui/formatTime';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';
import type { UnitFormatter } from '../../../ui/UnitFormatter';
import { formatMonth } from './formatPeriod';
import type { PeriodSummary, PeriodUnit } from './summarizePeriod';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 2;

interface DistanceBarsProps {
  summary: PeriodSummary;
  formatter: UnitFormatter;
}

function formatBarLabel(unit: PeriodUnit, date: string, formatter: UnitFormatter): string {
  switch (unit) {
    case 'week':
      return formatDate(date, formatter.locale, { weekday: 'narrow' });
    case 'month': {
      const dayOfMonth = Number(date.slice(-2));
      return dayOfMonth % 7 === 1 ? formatter.formatNumber(dayOfMonth) : '';
    }
    case 'year':
      return formatDate(date, formatter.locale, { calendar: 'gregory', month: 'narrow' });
  }
}

function describeBars({ unit, bars }: PeriodSummary, formatter: UnitFormatter): string {
  const longest = bars[maxIndex(bars, (bar) => bar.distanceM)];
  if (!longest?.distanceM) return 'Distance chart, empty';
  const date = (unit === 'year' ? formatMonth : formatDate)(longest.firstDate, formatter.locale);
  return `Distance chart, longest ${formatter.formatDistance(longest.distanceM)}, ${date}`;
}

export function DistanceBars({ summary, formatter }: DistanceBarsProps): ReactElement {
  const { colors } = useTheme();
  const maxDistanceM = Math.max(1, ...summary.bars.map(({ distanceM }) => distanceM));
  return (
    <View accessible role="img" aria-label={describeBars(summary, formatter)} style={styles.chart}>
      {summary.bars.map(({ firstDate, distanceM }) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * distanceM) / maxDistanceM);
        const backgroundColor = distanceM > 0 ? colors.accent : colors.border;
        const marginTop = MAX_BAR_HEIGHT - height;
        return (
          <View key={firstDate} style={styles.column}>
            <View style={[styles.bar, { height, marginTop, backgroundColor }]} />
            <View style={styles.label}>
              <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.3}>
                {formatBarLabel(summary.unit, firstDate, formatter)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '64%', borderRadius: 3 },
  label: { width: 28 },
});
