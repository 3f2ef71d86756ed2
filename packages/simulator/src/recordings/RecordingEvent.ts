import * as v from 'valibot';

const FiniteNumberSchema = v.pipe(v.number(), v.finite());
const MeasurementSchema = v.nullish(FiniteNumberSchema, null);

/** The range of an ECMAScript date. */
const TimeSchema = v.pipe(v.number(), v.minValue(-8.64e15), v.maxValue(8.64e15));

const timeEntries = {
  t: TimeSchema,
  receivedAt: v.optional(
    v.pipe(
      v.nullable(TimeSchema),
      v.transform((receivedAt) => receivedAt ?? undefined),
    ),
  ),
};

export const RecordingEventSchema = v.variant('type', [
  v.object({
    type: v.literal('location'),
    ...timeEntries,
    lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
    lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
    hAccM: MeasurementSchema,
    gpsAltM: MeasurementSchema,
    vAccM: MeasurementSchema,
    speedMps: MeasurementSchema,
  }),
  v.object({ type: v.literal('pressure'), ...timeEntries, pressureHPa: FiniteNumberSchema }),
  v.object({
    type: v.literal('activity'),
    ...timeEntries,
    activity: v.picklist(['stationary', 'walking', 'running', 'cycling', 'automotive', 'unknown']),
    confidence: v.picklist(['low', 'medium', 'high']),
  }),
  v.object({ type: v.literal('pause'), ...timeEntries }),
  v.object({ type: v.literal('resume'), ...timeEntries }),
  v.object({ type: v.literal('calibration'), ...timeEntries, altM: FiniteNumberSchema }),
]);

/** The tracker events that a recording can contain. */
export type RecordingEvent = v.InferOutput<typeof RecordingEventSchema>;
