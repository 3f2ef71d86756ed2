import type { ProfileSample } from './ProfileSample';

/** Consecutive samples of one segment and line style that share a pixel column. */
interface Column {
  first: ProfileSample;
  lowest: ProfileSample;
  highest: ProfileSample;
  last: ProfileSample;
}

function appendColumn(samples: ProfileSample[], { first, lowest, highest, last }: Column): void {
  const earlierExtreme = lowest.x <= highest.x ? lowest : highest;
  const laterExtreme = earlierExtreme === lowest ? highest : lowest;
  samples.push(first);
  if (earlierExtreme !== first) samples.push(earlierExtreme);
  if (laterExtreme !== earlierExtreme) samples.push(laterExtreme);
  if (last !== laterExtreme) samples.push(last);
}

/**
 * Keeps the first, lowest, highest and last sample of each `columnWidth` along x, so that peaks,
 * valleys, segment ends and the level between two steps are all drawn where they were recorded.
 */
export function downsampleProfile(
  samples: readonly ProfileSample[],
  columnWidth: number,
): ProfileSample[] {
  const columns: Column[] = [];
  let column: Column | undefined;
  for (const sample of samples) {
    if (
      column &&
      sample.x - column.first.x < columnWidth &&
      sample.segmentIndex === column.first.segmentIndex &&
      sample.isStep === column.first.isStep
    ) {
      if (sample.altM < column.lowest.altM) column.lowest = sample;
      if (sample.altM > column.highest.altM) column.highest = sample;
      column.last = sample;
    } else {
      column = { first: sample, lowest: sample, highest: sample, last: sample };
      columns.push(column);
    }
  }

  const keptSamples: ProfileSample[] = [];
  for (const completeColumn of columns) appendColumn(keptSamples, completeColumn);
  return keptSamples;
}
