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
  const { selectedFootprints, totals } = useServices().history.trip;
  const { colors } = useTheme();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const dayCount = selectedFootprints.length;
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <View style={styles.summary}>
        {dayCount === 0 ? (
          <Text variant="callout" color="secondaryText">
            Select the days of a trip to add them up.
          </Text>
        ) : (
          <TotalsSummary title={dayCount === 1 ? '1 day' : `${dayCount} days`} totals={totals} />
        )}
      </View>
      <Button
        label="Export"
        variant="primary"
        isDisabled={dayCount === 0}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && (
        <ExportTripDialog footprints={selectedFootprints} onClose={() => setDialogOpen(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 88,
    padding: SPACING.md,
    borderRadius: RADIUS.surface,
  },
  summary: { flex: 1 },
});
