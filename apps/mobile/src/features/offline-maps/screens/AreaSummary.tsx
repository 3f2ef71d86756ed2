import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import { useServices } from '../../../ServicesContext';
import { StatGrid, type Stat } from '../../../ui/StatGrid';
import { TrackMap } from '../../map/TrackMap';
import { measureBounds } from '../regionGeometry';

interface AreaSummaryProps {
  bounds: GeoBounds;
  /** Null shows the outline alone. */
  sizeStat: Stat | null;
}

/** The outline of an area on the map, with its extent and its size on disk. */
export const AreaSummary = observer(function AreaSummary({
  bounds,
  sizeStat,
}: AreaSummaryProps): ReactElement {
  const { formatter } = useServices().settings;
  const outlines = useMemo(() => [bounds], [bounds]);
  const { widthM, heightM } = measureBounds(bounds);
  const { lengthM, symbol } = formatter.longUnit;
  const extent = [widthM, heightM]
    .map((sideM) => formatter.formatNumber(sideM / lengthM))
    .join(' × ');
  return (
    <>
      <TrackMap
        label="Outline of the area"
        fitBounds={bounds}
        outlines={outlines}
        style={styles.map}
      />
      {sizeStat && <StatGrid stats={[{ label: 'Area', value: `${extent} ${symbol}` }, sizeStat]} />}
    </>
  );
});

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 160 },
});
