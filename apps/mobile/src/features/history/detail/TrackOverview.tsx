import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Footprint, TrackPoint } from '../../../storage/Footprint';
import { ScrubChart } from '../../charts/ScrubChart';
import { TrackMap } from '../../map/TrackMap';

interface TrackOverviewProps {
  footprint: Footprint;
  points: readonly TrackPoint[];
}

/** The chart, and a map whose marker follows its scrub. */
export function TrackOverview({ footprint, points }: TrackOverviewProps): ReactElement {
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const position = points[scrubIndex ?? 0];
  const kind = scrubIndex === null ? 'start' : 'scrub';
  return (
    <>
      <ScrubChart
        footprint={footprint}
        points={points}
        scrubIndex={scrubIndex}
        onScrub={setScrubIndex}
      />
      <TrackMap
        label="Map of the track"
        track={points}
        markers={position ? [{ id: kind, kind, position }] : []}
        style={styles.map}
      />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 184 } });
