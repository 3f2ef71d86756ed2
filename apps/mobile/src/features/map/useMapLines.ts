import { useMemo } from 'react';

import type { GeoBounds } from '../../platform/maps/GeoBounds';
import type { MapLine } from '../../platform/maps/TrackMapProps';
import { mixColors } from '../../ui/mixColors';
import { useTheme } from '../../ui/ThemeContext';
import { buildLineGeometry, type LinePoint } from './geometry/buildLineGeometry';
import { buildOutlineGeometry } from './geometry/cameraBounds';

const LINE_WIDTH_PT = 3.5;

export interface LineSources {
  /** Undefined on a map that never shows a track. */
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
  const canShowTrack = sources.track !== undefined;

  return useMemo(() => {
    // Under a track, the route is a wide, muted band, so that both show even in the Night theme.
    const routeStyle = canShowTrack
      ? { color: mixColors(colors.background, colors.info, 0.6), widthPt: 8 }
      : { color: colors.info, widthPt: LINE_WIDTH_PT };
    const lines = [
      { id: 'outlines', segments: outlines.segments, color: colors.secondaryText, widthPt: 1.5 },
      { id: 'route', segments: route.segments, ...routeStyle },
      { id: 'track', segments: track.segments, color: colors.accent, widthPt: LINE_WIDTH_PT },
    ];
    return {
      lines: lines.filter(({ segments }) => segments.length > 0),
      trackBounds: track.bounds,
      routeBounds: route.bounds,
    };
  }, [track, route, outlines, colors, canShowTrack]);
}
