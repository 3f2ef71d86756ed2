import { useMemo } from 'react';

import type { GeoBounds } from '../../platform/maps/GeoBounds';
import type { MapLine } from '../../platform/maps/TrackMapProps';
import { useTheme } from '../../ui/ThemeContext';
import { buildLineGeometry, type LinePoint } from './geometry/buildLineGeometry';
import { buildOutlineGeometry } from './geometry/cameraBounds';

export interface LineSources {
  track?: readonly LinePoint[] | null;
  route?: readonly LinePoint[] | null;
  outlines?: readonly GeoBounds[];
}

interface MapLines {
  lines: MapLine[];
  trackBounds: GeoBounds | null;
  routeBounds: GeoBounds | null;
}

/** Builds the geometry of each line once per source array. */
export function useMapLines(sources: LineSources): MapLines {
  const { colors } = useTheme();
  const track = useMemo(() => buildLineGeometry(sources.track ?? []), [sources.track]);
  const route = useMemo(() => buildLineGeometry(sources.route ?? []), [sources.route]);
  const outlines = useMemo(() => buildOutlineGeometry(sources.outlines ?? []), [sources.outlines]);

  return useMemo(() => {
    // The route is a wide translucent band, so that the trail and the track show on top of it.
    const lines = [
      {
        id: 'outlines',
        segments: outlines.segments,
        color: colors.secondaryText,
        opacity: 1,
        widthPt: 1.5,
      },
      { id: 'route', segments: route.segments, color: colors.info, opacity: 0.55, widthPt: 9 },
      { id: 'track', segments: track.segments, color: colors.accent, opacity: 1, widthPt: 3.5 },
    ];
    return {
      lines: lines.filter(({ segments }) => segments.length > 0),
      trackBounds: track.bounds,
      routeBounds: route.bounds,
    };
  }, [track, route, outlines, colors]);
}
