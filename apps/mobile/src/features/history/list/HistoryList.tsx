import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import type { Footprint } from '../../../storage/Footprint';
import { Banner } from '../../../ui/Banner';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { BackupReminder } from '../../backup/screens/BackupReminder';
import type { HistoryListItem } from '../createListItems';
import { DeleteFootprintDialog } from '../DeleteFootprintDialog';
import { LONG_WALK_MINIMUM } from '../HistoryStore';
import { formatMonth } from '../totals/formatPeriod';
import { PeriodTotals } from '../totals/PeriodTotals';
import { FootprintRow } from './FootprintRow';

const ListHeader = observer(function ListHeader(): ReactElement | null {
  const { history, settings } = useServices();
  if (history.searchText !== null) return null;
  const { formatter } = settings;
  const { lengthM, symbol } = formatter.longUnit;
  const distance = `${formatter.formatNumber(LONG_WALK_MINIMUM.distanceM / lengthM)} ${symbol}`;
  const ascent = formatter.formatAltitude(LONG_WALK_MINIMUM.ascentM);
  return (
    <View style={styles.header}>
      {!history.trip.isActive && <BackupReminder />}
      {settings.values.hidesShortDays && (
        <Banner
          icon="funnel"
          title="Days with only short walks are hidden"
          message={`Under ${distance} and under ${ascent} of ascent. Totals include them.`}
        />
      )}
      {!history.trip.isActive && <PeriodTotals />}
    </View>
  );
});

export const HistoryList = observer(function HistoryList(): ReactElement {
  const { history, settings } = useServices();
  const { locale } = settings.formatter;
  const [footprintToDelete, setFootprintToDelete] = useState<Footprint | null>(null);

  function renderItem({ item }: { item: HistoryListItem }): ReactElement {
    return item.type === 'footprint' ? (
      <FootprintRow footprint={item.footprint} onDelete={setFootprintToDelete} />
    ) : (
      <Text role="heading" variant="headline" style={styles.month}>
        {formatMonth(item.date, locale)}
      </Text>
    );
  }

  if (history.searchTerms.length > 0 && history.listItems.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No footprint has this name"
        message="To name a footprint, open it and tap Rename."
      />
    );
  }
  return (
    <>
      <FlashList
        // A new search starts at the top of its results.
        key={history.searchText}
        data={history.listItems}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={ListHeader}
        onEndReached={() => history.loadNextPage()}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {footprintToDelete && (
        <DeleteFootprintDialog
          footprint={footprintToDelete}
          onClose={() => setFootprintToDelete(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  month: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
