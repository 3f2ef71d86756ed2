import { groups } from 'd3-array';

import type { ChartScale } from './ChartScale';
import {
  createLineCommands,
  PATH_VERBS,
  type CanvasPoint,
  type PathCommand,
} from './createLineCommands';
import { downsampleProfile } from './downsampleProfile';
import type { ProfileSample } from './ProfileSample';

interface ChartGeometry {
  /** One contour per segment of two or more samples. */
  lineCommands: PathCommand[];
  /** The same contours, closed along the bottom edge. */
  areaCommands: PathCommand[];
  /** One per segment of a single sample. */
  dots: CanvasPoint[];
}

/** The size of the result depends on the chart's width, not on the sample count. */
export function buildChartGeometry(
  samples: readonly ProfileSample[],
  scale: ChartScale,
): ChartGeometry {
  const geometry: ChartGeometry = { lineCommands: [], areaCommands: [], dots: [] };
  const visibleSamples = downsampleProfile(samples, scale.unprojectX(1) - scale.unprojectX(0));

  for (const [, segment] of groups(visibleSamples, (sample) => sample.segmentIndex)) {
    const points = segment.map(({ x, altM, isStep = false }) => ({
      x: scale.projectX(x),
      y: scale.projectAltitude(altM),
      isStep,
    }));
    const [first, ...followingPoints] = points;
    const last = followingPoints.at(-1);
    if (!first || !last) {
      geometry.dots.push(...points);
      continue;
    }
    const commands = createLineCommands(points);
    geometry.lineCommands.push(...commands);
    geometry.areaCommands.push(
      ...commands,
      [PATH_VERBS.line, last.x, scale.size.height],
      [PATH_VERBS.line, first.x, scale.size.height],
      [PATH_VERBS.close],
    );
  }
  return geometry;
}
