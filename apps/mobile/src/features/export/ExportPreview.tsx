import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { TrackMap } from '../map/TrackMap';
import { selectExportPoints, type ExportSelection } from './selectExportPoints';

interface ExportPreviewProps extends ExportSelection {
  footprint: Footprint;
  points: readonly TrackPoint[];
}

/** Shows exactly the points that the file will hold. */
export const ExportPreview = observer(function ExportPreview({
  footprint,
  points,
  ...selection
}: ExportPreviewProps): ReactElement {
  const { formatter } = useServices().settings;
  const exportedPoints = selectExportPoints(footprint, points, selection);
  return (
    <View style={styles.preview}>
      {exportedPoints.length > 0 && (
        <TrackMap label="Map of the exported track" track={exportedPoints} style={styles.map} />
      )}
      <Text variant="caption" color="secondaryText" isCentered>
        The file will hold {formatter.formatNumber(exportedPoints.length)} of{' '}
        {formatter.formatCount(points.length, 'point')}.
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { flexGrow: 1, gap: SPACING.sm },
  map: { flexGrow: 1, minHeight: 160 },
});
