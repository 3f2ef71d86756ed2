import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';
import { ExportTripDialog } from '../../export/ExportTripDialog';
import { TotalsSummary } from '../totals/TotalsSummary';

/** The totals and the export of the selected days. */
export const TripFooter = observer(function TripFooter(): ReactElement {
  const { history, settings } = useServices();
  const { selectedFootprints, totals } = history.trip;
  const { colors } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dayCount = selectedFootprints.length;
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <View style={styles.summary}>
        {dayCount === 0 ? (
          <Text variant="callout" color="secondaryText">
            Select the days of a trip to add them up.
          </Text>
        ) : (
          <TotalsSummary title={settings.formatter.formatCount(dayCount, 'day')} totals={totals} />
        )}
      </View>
      <Button
        label="Export"
        variant="primary"
        isDisabled={dayCount === 0}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ExportTripDialog footprints={selectedFootprints} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 88,
    padding: SPACING.md,
    borderRadius: RADIUS.surface,
  },
  summary: { flex: 1 },
});
