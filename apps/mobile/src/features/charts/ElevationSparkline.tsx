import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackPoint } from '../../storage/Footprint';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { ChartScale } from './geometry/ChartScale';
import { computeProfileBounds, expandFlatBounds } from './geometry/computeProfileBounds';
import { createTimeProfile } from './geometry/createTimeProfile';
import { ProfileCanvas } from './ProfileCanvas';

interface ElevationSparklineProps {
  points: readonly TrackPoint[];
}

/** A decorative profile without axes that fills its parent. */
export const ElevationSparkline = memo(function ElevationSparkline({
  points,
}: ElevationSparklineProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const samples = createTimeProfile(points);
  const bounds = expandFlatBounds(computeProfileBounds(samples));
  return (
    <View aria-hidden onLayout={onLayout} style={styles.fill}>
      {size && samples.length > 0 && (
        <ProfileCanvas samples={samples} scale={new ChartScale(bounds, size)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'none' } });
