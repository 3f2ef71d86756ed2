import { DateTime } from 'luxon';
import * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../../../storage/normalizeName';

/** The range of `Date`. */
const MAX_TIME_MS = 8.64e15;

export function createRangeSchema(range: { min: number; max: number }): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(range.min), v.maxValue(range.max));
}

/** `JSON.parse` reads 1e999 as Infinity. */
export const NumberSchema = v.pipe(v.number(), v.finite());
export const IntegerSchema = v.pipe(v.number(), v.safeInteger());
export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const TimeSchema = createRangeSchema({ min: -MAX_TIME_MS, max: MAX_TIME_MS });
export const LatitudeSchema = createRangeSchema({ min: -90, max: 90 });
export const LongitudeSchema = createRangeSchema({ min: -180, max: 180 });
export const IdSchema = v.pipe(v.string(), v.uuid());
/** A code point takes up to two UTF-16 code units. */
export const NameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(2 * MAX_NAME_LENGTH));
export const DateSchema = v.pipe(v.string(), v.isoDate());
/** `isoDate` alone accepts February 31. */
export const ExistingDateSchema = v.pipe(
  DateSchema,
  v.check((date) => DateTime.fromISO(date, { zone: 'utc' }).isValid),
);
