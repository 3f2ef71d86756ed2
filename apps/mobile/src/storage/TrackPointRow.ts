import type { RecordedPoint } from '@hiking/tracker';

import type { TrackPoint } from './Footprint';

export interface TrackPointRow extends Omit<TrackPoint, 'id' | 'cumulative'> {
  cumulativeDistanceM: number;
  cumulativeAscentM: number;
  cumulativeDescentM: number;
  cumulativeMovingTimeMs: number;
  cumulativeFloorsClimbed: number;
}

export const TRACK_POINT_COLUMNS: readonly (keyof TrackPointRow)[] = [
  'footprintId',
  'pointIndex',
  't',
  'lat',
  'lon',
  'hAccM',
  'altM',
  'gpsAltM',
  'pressureHPa',
  'speedMps',
  'mode',
  'floor',
  'segmentIndex',
  'segmentStartReason',
  'cumulativeDistanceM',
  'cumulativeAscentM',
  'cumulativeDescentM',
  'cumulativeMovingTimeMs',
  'cumulativeFloorsClimbed',
];

export function convertPointToRow(footprintId: string, point: RecordedPoint): TrackPointRow {
  const { cumulative, ...fields } = point;
  return {
    ...fields,
    footprintId,
    cumulativeDistanceM: cumulative.distanceM,
    cumulativeAscentM: cumulative.ascentM,
    cumulativeDescentM: cumulative.descentM,
    cumulativeMovingTimeMs: cumulative.movingTimeMs,
    cumulativeFloorsClimbed: cumulative.floorsClimbed,
  };
}

export function convertRowToPoint(row: TrackPointRow): TrackPoint {
  return {
    id: `${row.footprintId}:${row.pointIndex}`,
    footprintId: row.footprintId,
    pointIndex: row.pointIndex,
    t: row.t,
    lat: row.lat,
    lon: row.lon,
    hAccM: row.hAccM,
    altM: row.altM,
    gpsAltM: row.gpsAltM,
    pressureHPa: row.pressureHPa,
    speedMps: row.speedMps,
    mode: row.mode,
    floor: row.floor,
    segmentIndex: row.segmentIndex,
    segmentStartReason: row.segmentStartReason,
    cumulative: {
      distanceM: row.cumulativeDistanceM,
      ascentM: row.cumulativeAscentM,
      descentM: row.cumulativeDescentM,
      movingTimeMs: row.cumulativeMovingTimeMs,
      floorsClimbed: row.cumulativeFloorsClimbed,
    },
  };
}
