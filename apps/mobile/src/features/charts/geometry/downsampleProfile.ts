import type { ProfileSample } from './ProfileSample';

/** Consecutive samples of one segment and line style that share a pixel column. */
interface Column {
  first: ProfileSample;
  lowest: ProfileSample;
  highest: ProfileSample;
  last: ProfileSample;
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
  return columns.flatMap(({ first, lowest, highest, last }) =>
    [...new Set([first, lowest, highest, last])].sort((left, right) => left.x - right.x),
  );
}
