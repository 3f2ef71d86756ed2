import { FLOOR_HEIGHT_RANGE_M, STATIONARY_TIMEOUT_RANGE_MIN } from '@hiking/tracker';
import * as v from 'valibot';

import type { Settings } from '../../../storage/Settings';
import {
  CountSchema,
  createRangeSchema,
  DateSchema,
  ExistingDateSchema,
  IdSchema,
  IntegerSchema,
  LatitudeSchema,
  LongitudeSchema,
  NameSchema,
  NumberSchema,
  TimeSchema,
} from './fieldSchemas';

export const BACKUP_FORMAT_NAME = 'offline-hiking-gps-tracker-backup';
/** Increment on any change to an entry. docs/data-formats.md lists the other steps. */
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const SETTINGS_ENTRY_NAME = 'settings.json';
export const WAYPOINTS_ENTRY_NAME = 'waypoints.json';
export const GPX_DIRECTORY_NAME = 'gpx';

export function getFootprintEntryName(date: string): string {
  return `footprints/${date}.json`;
}

export function getRouteEntryName(id: string): string {
  return `routes/${id}.json`;
}

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** The fields that the manifest of every version has. */
export const FormatHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT_NAME),
  version: CountSchema,
});

export const ManifestSchema = v.object({
  ...FormatHeaderSchema.entries,
  version: v.literal(BACKUP_FORMAT_VERSION),
  appVersion: v.string(),
  createdAt: TimeSchema,
  footprintDates: v.pipe(v.array(DateSchema), v.check(hasNoDuplicates)),
  routeIds: v.pipe(v.array(IdSchema), v.check(hasNoDuplicates)),
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;

/** The omitted settings describe one phone: its first launch, its barometer and its backups. */
export type PortableSettings = Omit<
  Settings,
  'consentShownAt' | 'manualAltOffsetM' | 'lastBackupAt'
>;

export const SettingsSchema: v.GenericSchema<PortableSettings> = v.object({
  units: v.picklist(['metric', 'imperial']),
  theme: v.picklist(['dark', 'light', 'night']),
  mapLayer: v.nullable(v.picklist(['standard', 'topo', 'grid'])),
  stationaryTimeoutMin: createRangeSchema(STATIONARY_TIMEOUT_RANGE_MIN),
  floorHeightM: createRangeSchema(FLOOR_HEIGHT_RANGE_M),
  isStormAlertEnabled: v.boolean(),
  hidesShortDays: v.boolean(),
});

export const WaypointSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  lat: LatitudeSchema,
  lon: LongitudeSchema,
  altM: v.nullable(NumberSchema),
  t: v.nullable(TimeSchema),
  sourceName: v.nullable(NameSchema),
});

/** An array that can be long. The reader validates its elements in interruptible batches. */
export const LongArraySchema = v.custom<unknown[]>(Array.isArray);

export const RoutePointSchema = v.strictTuple([
  LatitudeSchema,
  LongitudeSchema,
  v.nullable(NumberSchema),
]);

export const RouteEntrySchema = v.object({
  route: v.object({
    id: IdSchema,
    name: NameSchema,
    importedAt: TimeSchema,
    distanceM: NumberSchema,
    ascentM: v.nullable(NumberSchema),
    descentM: v.nullable(NumberSchema),
  }),
  segments: v.pipe(
    v.array(LongArraySchema),
    v.someItem((points) => points.length > 0),
  ),
});

export const FootprintEntrySchema = v.object({
  footprint: v.object({
    id: IdSchema,
    date: ExistingDateSchema,
    name: v.nullable(NameSchema),
    utcOffsetMin: createRangeSchema({ min: -24 * 60, max: 24 * 60 }),
    startedAt: TimeSchema,
    endedAt: TimeSchema,
    distanceM: NumberSchema,
    ascentM: NumberSchema,
    descentM: NumberSchema,
    movingTimeMs: NumberSchema,
    floorsClimbed: IntegerSchema,
    peakM: NumberSchema,
    pointCount: CountSchema,
    segmentCount: CountSchema,
    usedBarometer: v.boolean(),
  }),
  points: LongArraySchema,
});
