import type { ByteSource } from '@hiking/gpx';
import type { RecordedPoint } from '@hiking/tracker';
import * as v from 'valibot';

import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import type { Footprint } from '../../../storage/Footprint';
import type { Route, RoutePoint, RouteSegments } from '../../../storage/Route';
import type { Waypoint } from '../../../storage/WaypointRepository';
import { createGpxFileName } from '../../export/createGpxFileName';
import { ArchiveError } from '../ArchiveError';
import { readCentralDirectory } from '../zip/readCentralDirectory';
import { readZipEntry } from '../zip/readZipEntry';
import type { ZipEntry } from '../zip/zipFormat';
import * as format from './backupFormat';
import { decodePoint, PointTupleSchema } from './PointTuple';

const VALIDATION_BATCH_SIZE = 200;

export interface ArchivedFootprint {
  footprint: Footprint;
  points: RecordedPoint[];
}

/** Reads and validates one entry at a time. Every method throws `ArchiveError` for bad input. */
export class BackupReader {
  private constructor(
    private readonly source: ByteSource,
    private readonly entriesByName: ReadonlyMap<string, ZipEntry>,
  ) {}

  /** Zipping an unzipped backup again puts it in a directory, which the manifest identifies. */
  static *openArchive(source: ByteSource): InterruptibleTask<BackupReader> {
    const entries = yield* readCentralDirectory(source);
    const [manifestEntry, otherManifestEntry] = entries.filter(({ name }) =>
      `/${name}`.endsWith(`/${format.MANIFEST_ENTRY_NAME}`),
    );
    if (!manifestEntry) throw new ArchiveError('notBackup', 'archive has no manifest');
    if (otherManifestEntry) throw new ArchiveError('multipleBackups', 'manifest is not unique');

    const rootPath = manifestEntry.name.slice(0, -format.MANIFEST_ENTRY_NAME.length);
    const namedEntries = entries
      .filter(({ name }) => name.startsWith(rootPath))
      .map((entry) => [entry.name.slice(rootPath.length), entry] as const);
    return new BackupReader(source, new Map(namedEntries));
  }

  *readManifest(): InterruptibleTask<format.Manifest> {
    const json = yield* this.readJson(format.MANIFEST_ENTRY_NAME);
    if (!v.is(format.FormatHeaderSchema, json)) {
      throw new ArchiveError('notBackup', `format must be ${format.BACKUP_FORMAT_NAME}`);
    }
    if (json.version > format.BACKUP_FORMAT_VERSION) {
      throw new ArchiveError(
        'newerVersion',
        `version must be at most ${format.BACKUP_FORMAT_VERSION}, got ${json.version}`,
      );
    }
    return parseValue(format.ManifestSchema, json, format.MANIFEST_ENTRY_NAME);
  }

  *readSettings(): InterruptibleTask<format.PortableSettings> {
    const name = format.SETTINGS_ENTRY_NAME;
    return parseValue(format.SettingsSchema, yield* this.readJson(name), name);
  }

  *readWaypoints(): InterruptibleTask<Waypoint[]> {
    const name = format.WAYPOINTS_ENTRY_NAME;
    const values = parseValue(format.LongArraySchema, yield* this.readJson(name), name);
    return yield* parseValues(format.WaypointSchema, values, name);
  }

  *readRoute(id: string): InterruptibleTask<{ route: Route; segments: RouteSegments }> {
    const name = format.getRouteEntryName(id);
    const entry = parseValue(format.RouteEntrySchema, yield* this.readJson(name), name);
    if (entry.route.id !== id) {
      throw new ArchiveError('invalidEntry', `id must be ${id}, got ${entry.route.id}`, name);
    }
    const segments: RoutePoint[][] = [];
    for (const values of entry.segments) {
      const tuples = yield* parseValues(format.RoutePointSchema, values, name);
      segments.push(tuples.map(([lat, lon, altM]) => ({ lat, lon, altM })));
    }
    return { route: entry.route, segments };
  }

  *readFootprint(date: string): InterruptibleTask<ArchivedFootprint> {
    const name = format.getFootprintEntryName(date);
    const entry = parseValue(format.FootprintEntrySchema, yield* this.readJson(name), name);
    const { footprint } = entry;
    const points = (yield* parseValues(PointTupleSchema, entry.points, name)).map(decodePoint);
    const isConsistent =
      footprint.date === date &&
      footprint.pointCount === points.length &&
      points.every(({ segmentIndex }) => segmentIndex < footprint.segmentCount);
    if (!isConsistent) {
      const message = 'date, pointCount and segmentCount must match the entry name and the points';
      throw new ArchiveError('invalidEntry', message, name);
    }
    return { footprint, points };
  }

  /** A restore does not need the GPX copy, so it may be absent. It may not be damaged. */
  *verifyGpxCopy(date: string): InterruptibleTask {
    const name = `${format.GPX_DIRECTORY_NAME}/${createGpxFileName([{ date }])}`;
    const entry = this.entriesByName.get(name);
    if (entry) yield* readZipEntry(this.source, entry);
  }

  private *readJson(name: string): InterruptibleTask<unknown> {
    const entry = this.entriesByName.get(name);
    if (!entry) throw new ArchiveError('missingEntry', `archive has no entry ${name}`, name);
    const text = new TextDecoder().decode(yield* readZipEntry(this.source, entry));
    try {
      return JSON.parse(text) as unknown;
    } catch (error) {
      throw new ArchiveError('invalidEntry', String(error), name);
    }
  }
}

function parseValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  entryName: string,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success)
    throw new ArchiveError('invalidEntry', v.summarize(result.issues), entryName);
  return result.output;
}

function* parseValues<Output>(
  schema: v.GenericSchema<unknown, Output>,
  values: readonly unknown[],
  entryName: string,
): InterruptibleTask<Output[]> {
  const batchSchema = v.array(schema);
  const outputs: Output[] = [];
  for (let index = 0; index < values.length; index += VALIDATION_BATCH_SIZE) {
    const batch = values.slice(index, index + VALIDATION_BATCH_SIZE);
    outputs.push(...parseValue(batchSchema, batch, entryName));
    yield;
  }
  return outputs;
}
