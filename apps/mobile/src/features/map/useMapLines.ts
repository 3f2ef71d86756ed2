import { useMemo } from 'react';

import type { GeoBounds } from '../../platform/maps/GeoBounds';
import type { MapLine } from '../../platform/maps/TrackMapProps';
import { mixColors } from '../../ui/mixColors';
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
    // The route is a wide, muted band, so that the track shows on it even in the Night theme.
    const routeColor = mixColors(colors.background, colors.info, 0.6);
    const lines = [
      { id: 'outlines', segments: outlines.segments, color: colors.secondaryText, widthPt: 1.5 },
      { id: 'route', segments: route.segments, color: routeColor, widthPt: 8 },
      { id: 'track', segments: track.segments, color: colors.accent, widthPt: 3.5 },
    ];
    return {
      lines: lines.filter(({ segments }) => segments.length > 0),
      trackBounds: track.bounds,
      routeBounds: route.bounds,
    };
  }, [track, route, outlines, colors]);
}
