import { type FileBackedApp, launchFileBackedApp } from '../../../dev/node/launchFileBackedApp';
import { MIGRATIONS } from '../../../src/storage/migrations';
import { prepareDatabase } from '../../../src/storage/prepareDatabase';
import { describeError } from '../../../src/ui/describeError';
import { countWrites, readInput, reportStart, sendMessage } from '../childRuntime';

export interface OperationInput {
  directory: string;
  operation: keyof typeof OPERATIONS;
  /** The process kills itself after this many statements inside transactions. */
  killAtWriteCount?: number;
  /** SQLite reports SQLITE_FULL when the database needs more pages. */
  maxPageCount?: number;
}

export interface OperationMessage {
  failureMessage: string | null;
  durationMs: number;
  writeCount: number;
}

/** The app's own migrations only create tables. These also rewrite every point. */
const REWRITING_MIGRATIONS = [
  'ALTER TABLE trackPoints ADD COLUMN altFt REAL',
  'UPDATE trackPoints SET altFt = altM / 0.3048',
  'CREATE INDEX trackPointsByPosition ON trackPoints (lat, lon)',
];

function selectCachedFile({ platform }: FileBackedApp, name: string) {
  platform.filePicker.nextFile = { uri: `${platform.fileSystem.cacheDirectoryUri}/${name}`, name };
}

/** Each resolves to the failure message that the user sees, or to null. */
const OPERATIONS = {
  async migration({ services }: FileBackedApp) {
    try {
      prepareDatabase(services.storage.database, [...MIGRATIONS, ...REWRITING_MIGRATIONS]);
      return null;
    } catch (error) {
      return describeError(error, 'Could not migrate.');
    }
  },
  async import(app: FileBackedApp) {
    const { gpxImport } = app.services;
    selectCachedFile(app, 'routes.gpx');
    await gpxImport.importPickedFile();
    return gpxImport.state.status === 'failed' ? gpxImport.state.message : null;
  },
  async restore(app: FileBackedApp) {
    const { restore } = app.services;
    selectCachedFile(app, 'backup.zip');
    await restore.validatePickedFile();
    const replacedDates = new Set(restore.plan?.conflicts.map(({ date }) => date));
    restore.confirmRestore({ replacedDates, restoresSettings: true });
    return restore.state.status === 'failed' ? restore.state.message : null;
  },
};

async function runOperation(input: OperationInput) {
  let counter = { writeCount: 0 };
  let uuidCount = 0;
  const app = await launchFileBackedApp(input.directory, (platform) => {
    counter = countWrites(platform, input.killAtWriteCount);
    // Sequential identifiers make every complete run store the same rows.
    platform.random.createUuid = () => `uuid-${++uuidCount}`;
  });
  if (input.maxPageCount) app.database.execSync(`PRAGMA max_page_count = ${input.maxPageCount}`);

  reportStart();
  const startMs = performance.now();
  const failureMessage = await OPERATIONS[input.operation](app);
  const durationMs = performance.now() - startMs;
  sendMessage<OperationMessage>({ failureMessage, durationMs, ...counter });
}

void runOperation(readInput());
