import { groupSegments } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import type { Footprint, TrackPoint } from '../../storage/Footprint';
import { ChipPicker } from '../../ui/ChipPicker';
import { createFullRange, type PointRange } from '../charts/PointRange';

interface WalkPickerProps {
  footprint: Footprint;
  points: readonly TrackPoint[];
  range: PointRange;
  onChange: (range: PointRange) => void;
}

/** Sets the range to the whole day or to one walk. A day with one walk needs no picker. */
export const WalkPicker = observer(function WalkPicker({
  footprint,
  points,
  range,
  onChange,
}: WalkPickerProps): ReactElement | null {
  const { formatter } = useServices().settings;
  const walks = useMemo(() => groupSegments(footprint, points), [footprint, points]);
  if (walks.length < 2) return null;

  const wholeDay = { ...createFullRange(points), totals: footprint };
  const presets = [wholeDay, ...walks];
  const selectedIndex = presets.findIndex(
    ({ firstPointIndex, lastPointIndex }) =>
      firstPointIndex === range.firstPointIndex && lastPointIndex === range.lastPointIndex,
  );
  return (
    <ChipPicker
      label="What to export"
      options={presets.map((preset, index) => ({
        value: index,
        title: preset === wholeDay ? 'Whole day' : `Walk ${index}`,
        subtitle: formatter.formatDistance(preset.totals.distanceM),
      }))}
      value={selectedIndex}
      onChange={(index) => onChange(presets[index] ?? wholeDay)}
    />
  );
});
