import type { RecordedPoint } from '@hiking/tracker';
import * as v from 'valibot';

import {
  CountSchema,
  IntegerSchema,
  LatitudeSchema,
  LongitudeSchema,
  NumberSchema,
  TimeSchema,
} from './fieldSchemas';

/** `encodePoint` names the elements. Field names in every point would double an entry's size. */
export const PointTupleSchema = v.strictTuple([
  TimeSchema,
  LatitudeSchema,
  LongitudeSchema,
  NumberSchema,
  NumberSchema,
  v.nullable(NumberSchema),
  v.nullable(NumberSchema),
  v.nullable(NumberSchema),
  v.picklist(['outdoor', 'indoor']),
  v.nullable(IntegerSchema),
  CountSchema,
  v.nullable(
    v.picklist(['footprintStart', 'timeGap', 'pause', 'vehicle', 'positionJump', 'clockChange']),
  ),
  NumberSchema,
  NumberSchema,
  NumberSchema,
  NumberSchema,
  IntegerSchema,
]);

type PointTuple = v.InferOutput<typeof PointTupleSchema>;

export function encodePoint(point: RecordedPoint): PointTuple {
  return [
    point.t,
    point.lat,
    point.lon,
    point.hAccM,
    point.altM,
    point.gpsAltM,
    point.pressureHPa,
    point.speedMps,
    point.mode,
    point.floor,
    point.segmentIndex,
    point.segmentStartReason,
    point.cumulative.distanceM,
    point.cumulative.ascentM,
    point.cumulative.descentM,
    point.cumulative.movingTimeMs,
    point.cumulative.floorsClimbed,
  ];
}

export function decodePoint(tuple: PointTuple, pointIndex: number): RecordedPoint {
  return {
    pointIndex,
    t: tuple[0],
    lat: tuple[1],
    lon: tuple[2],
    hAccM: tuple[3],
    altM: tuple[4],
    gpsAltM: tuple[5],
    pressureHPa: tuple[6],
    speedMps: tuple[7],
    mode: tuple[8],
    floor: tuple[9],
    segmentIndex: tuple[10],
    segmentStartReason: tuple[11],
    cumulative: {
      distanceM: tuple[12],
      ascentM: tuple[13],
      descentM: tuple[14],
      movingTimeMs: tuple[15],
      floorsClimbed: tuple[16],
    },
  };
}
