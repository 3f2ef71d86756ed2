import { type ByteSource, GpxReadError, readGpxInSteps } from '@hiking/gpx';
import { action, makeObservable, observableStruct } from 'mobx';

import type { CoreServices } from '../../../CoreServices';
import { type InterruptibleTask, runInTimeSlices } from '../../../scheduling/runInTimeSlices';
import { UserFacingError } from '../../../ui/UserFacingError';
import type { WaypointStore } from '../../waypoints/WaypointStore';
import type { RouteStore } from '../RouteStore';
import { describeImportError } from './describeImportError';
import { getGpxFileName } from './openedFile';
import { type PreparedImport, prepareImport } from './prepareImport';

export interface ImportResult {
  /** The file's routes, including those that an earlier import had stored. */
  routeIds: string[];
  waypointCount: number;
}

type ImportState =
  | { status: 'idle' }
  | { status: 'running'; percent: number }
  | { status: 'failed'; message: string }
  | { status: 'completed'; result: ImportResult };

interface ImportDependencies extends Pick<CoreServices, 'platform' | 'storage'> {
  routes: RouteStore;
  waypoints: WaypointStore;
}

/** Imports one GPX file at a time, completely or not at all. The outcome is reported in `state`. */
export class GpxImportStore {
  state: ImportState = { status: 'idle' };

  private abortController: AbortController | null = null;

  constructor(private readonly dependencies: ImportDependencies) {
    makeObservable<this, 'setState'>(this, { state: observableStruct, setState: action });
  }

  async importPickedFile(): Promise<void> {
    const { filePicker, fileSystem } = this.dependencies.platform;
    const file = await filePicker.pickFile();
    if (!file) return;
    await this.importFile(file.uri, file.name);
    fileSystem.deleteEntry(file.uri);
  }

  /** Imports a file that another app passed with "Open with". */
  async importOpenedFile(uri: string): Promise<void> {
    const { fileSystem } = this.dependencies.platform;
    await this.importFile(uri, getGpxFileName(uri));
    // iOS leaves a copy in Inbox, beside the data directory, where iCloud would back it up. `uri`
    // itself is never deleted, because any link can supply it.
    fileSystem.deleteEntry(fileSystem.dataDirectoryUri.replace(/[^/]+$/, 'Inbox'));
  }

  /** Leaves a running import alone. */
  dismissOutcome(): void {
    if (this.state.status !== 'running') this.resetImport();
  }

  /** Cancels a running import, or dismisses the outcome of the last one. */
  resetImport(): void {
    this.abortController?.abort();
    this.setState({ status: 'idle' });
  }

  private async importFile(uri: string, fileName: string | null): Promise<void> {
    const { diagnostics, fileSystem } = this.dependencies.platform;
    this.abortController?.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.setState({ status: 'running', percent: 0 });
    try {
      const file = fileSystem.openForReading(uri);
      const task = this.readFile(file, fileName);
      const prepared = await runInTimeSlices(task, signal).finally(() => file.close());
      signal.throwIfAborted();
      this.setState({ status: 'completed', result: this.commitImport(prepared) });
    } catch (error) {
      if (signal.aborted) return;
      const isExpected = error instanceof GpxReadError || error instanceof UserFacingError;
      if (!isExpected) diagnostics.logError('importGpx', error);
      this.setState({ status: 'failed', message: describeImportError(error) });
    }
  }

  private *readFile(file: ByteSource, fileName: string | null): InterruptibleTask<PreparedImport> {
    const content = yield* readGpxInSteps(file, (fraction) =>
      this.setState({ status: 'running', percent: Math.floor(fraction * 100) }),
    );
    return yield* prepareImport(content, fileName, this.dependencies.platform);
  }

  private commitImport(prepared: PreparedImport): ImportResult {
    const { routes, storage, waypoints } = this.dependencies;
    const routeIds = new Set<string>();
    storage.database.withTransactionSync(() => {
      for (const { route, segments } of prepared.routes) {
        routeIds.add(storage.routes.mergeRoute(route, segments));
      }
      for (const waypoint of prepared.waypoints) storage.waypoints.mergeWaypoint(waypoint);
    });
    routes.reloadRoutes();
    waypoints.reloadWaypoints();
    return { routeIds: [...routeIds], waypointCount: prepared.waypoints.length };
  }

  private setState(state: ImportState): void {
    this.state = state;
  }
}
