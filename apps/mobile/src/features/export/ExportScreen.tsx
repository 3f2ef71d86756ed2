import { groupSegments } from '@hiking/tracker';
import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useState, type ReactElement } from 'react';

import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { createFullRange, type PointRange } from '../charts/PointRange';
import { RangeChart } from '../charts/RangeChart';
import { MissingFootprintScreen } from '../history/detail/MissingFootprintScreen';
import { useFootprintTrack } from '../history/detail/useFootprintTrack';
import { ExportPreview } from './ExportPreview';
import { HideEndsSwitch } from './HideEndsSwitch';
import { RangeSummary } from './RangeSummary';
import { useExportFootprints } from './useExportFootprints';
import { WalkPicker } from './WalkPicker';

interface ExportFormProps {
  footprint: Footprint;
  points: readonly TrackPoint[];
  /** Undefined selects the whole day, including points that are still being recorded. */
  initialRange: PointRange | undefined;
}

function ExportForm({ footprint, points, initialRange }: ExportFormProps): ReactElement {
  const exportFootprints = useExportFootprints();
  const [hidesEnds, setHidesEnds] = useState(false);
  const [range, setRange] = useState(initialRange);
  // The handles follow the finger at once, and the map follows when there is time.
  const previewRange = useDeferredValue(range);

  const rangeProps = { footprint, points, range: range ?? createFullRange(points) };
  return (
    <Screen
      title="Export a part"
      footer={
        <Button
          label="Export GPX"
          variant="primary"
          onPress={() => exportFootprints([footprint], { range, hidesEnds })}
        />
      }
    >
      <WalkPicker {...rangeProps} onChange={setRange} />
      <RangeSummary {...rangeProps} />
      <RangeChart {...rangeProps} onChange={setRange} />
      <HideEndsSwitch isOn={hidesEnds} onChange={setHidesEnds} />
      <ExportPreview {...rangeProps} range={previewRange} hidesEnds={hidesEnds} />
    </Screen>
  );
}

/** Exports part of the footprint `id`. The `walkIndex` parameter preselects one walk. */
export const ExportScreen = observer(function ExportScreen(): ReactElement {
  const { id, walkIndex } = useLocalSearchParams<{ id: string; walkIndex?: string }>();
  const track = useFootprintTrack(id);
  if (!track) return <MissingFootprintScreen />;

  const { footprint, points } = track;
  const walk = walkIndex ? groupSegments(footprint, points)[Number(walkIndex)] : undefined;
  return <ExportForm footprint={footprint} points={points} initialRange={walk} />;
});
