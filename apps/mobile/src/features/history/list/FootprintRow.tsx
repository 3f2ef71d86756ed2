import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import type { Footprint } from '../../../storage/Footprint';
import { describeStats } from '../../../ui/describeStats';
import { formatDate } from '../../../ui/formatTime';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';
import { useExportFootprints } from '../../export/useExportFootprints';
import { formatTimeRange } from '../formatTimeRange';
import { listSummaryStats } from '../listSummaryStats';
import { StatLine } from '../StatLine';
import { SwipeableRow, type RowAction } from './SwipeableRow';

interface FootprintRowProps {
  footprint: Footprint;
  onDelete: (footprint: Footprint) => void;
}

/** Opens the footprint, or selects it while a trip is being chosen. */
export const FootprintRow = observer(function FootprintRow({
  footprint,
  onDelete,
}: FootprintRowProps): ReactElement {
  const { history, settings, time } = useServices();
  const { colors } = useTheme();
  const exportFootprints = useExportFootprints();
  const { trip } = history;
  const { id, date, name, utcOffsetMin } = footprint;
  const { locale } = settings.formatter;
  const isToday = date === time.todayDate;
  const isSelected = trip.isSelected(id);
  const title = name ?? formatTimeRange(footprint, utcOffsetMin, locale);
  const stats = listSummaryStats(footprint, settings.formatter);
  const [distance, ...otherStats] = stats;
  const pointCount = settings.formatter.formatCount(footprint.pointCount, 'point');
  const spokenDate = isToday ? 'Today' : formatDate(date, locale);

  const exportAction: RowAction = {
    label: 'Export GPX',
    icon: 'share-outline',
    color: 'accent',
    onPress: () => exportFootprints([footprint]),
  };
  const deleteAction: RowAction = {
    label: 'Delete',
    icon: 'trash-outline',
    color: 'danger',
    onPress: () => onDelete(footprint),
  };
  const actions = trip.isActive ? [] : [exportAction, deleteAction];

  return (
    <SwipeableRow
      itemId={id}
      actions={actions}
      role={trip.isActive ? 'checkbox' : 'button'}
      aria-checked={trip.isActive ? isSelected : undefined}
      label={[spokenDate, title, describeStats(stats), pointCount].join(', ')}
      onPress={() => (trip.isActive ? trip.toggleFootprint(id) : router.push(`/footprint/${id}`))}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <View style={styles.date}>
        {trip.isActive ? (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'accent' : 'secondaryText'}
          />
        ) : (
          <Text variant="caption" color={isToday ? 'accent' : 'secondaryText'}>
            {isToday ? 'Today' : formatDate(date, locale, { weekday: 'short' })}
          </Text>
        )}
        <Text variant="figure">{settings.formatter.formatNumber(Number(date.slice(-2)))}</Text>
      </View>
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text
            variant={name === null ? 'callout' : 'headline'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="headline" color="accent">
            {distance.value}
          </Text>
        </View>
        <StatLine stats={otherStats} />
        {isToday && (
          <Text variant="caption" color="secondaryText">
            {pointCount}
          </Text>
        )}
      </View>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  date: { minWidth: 38, alignItems: 'center' },
  details: { flex: 1, gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexBasis: 130 },
});
