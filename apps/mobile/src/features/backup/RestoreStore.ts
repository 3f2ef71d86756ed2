import isMatch from 'lodash/isMatch';
import { action, computed, makeObservable, observableStruct } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import { runInTimeSlices } from '../../scheduling/runInTimeSlices';
import type { DateConflict } from '../../storage/RestoreStaging';
import type { NavigationServices } from '../routes/createNavigationServices';
import { commitRestore, type RestoreChoices } from './commitRestore';
import { reportFailure } from './reportFailure';
import { stageBackup, type StagedBackup } from './stageBackup';

/** What confirming the restore would change. */
export interface RestorePlan {
  createdAt: number;
  /** Oldest first. */
  newDates: string[];
  conflicts: DateConflict[];
  identicalFootprintCount: number;
  newRouteCount: number;
  newWaypointCount: number;
  hasDifferentSettings: boolean;
}

export interface RestoreResult {
  footprintCount: number;
  routeCount: number;
  waypointCount: number;
}

type RestoreState =
  | { status: 'idle' }
  | { status: 'validating'; percent: number }
  | { status: 'validated'; backup: StagedBackup }
  | { status: 'completed'; result: RestoreResult }
  | { status: 'failed'; message: string };

type RestoreDependencies = Pick<
  CoreServices & NavigationServices,
  'footprints' | 'platform' | 'routes' | 'settings' | 'storage' | 'tracking' | 'waypoints'
>;

/** Validates a backup, offers its `plan`, and then applies it completely or not at all. */
export class RestoreStore {
  state: RestoreState = { status: 'idle' };

  private abortController = new AbortController();

  constructor(private readonly dependencies: RestoreDependencies) {
    makeObservable<this, 'setState'>(this, {
      state: observableStruct,
      plan: computed,
      confirmRestore: action,
      setState: action,
    });
    // A killed restore leaves staged rows.
    this.discardStagedRows();
  }

  /** Follows the database, so a day that starts recording after validation becomes a conflict. */
  get plan(): RestorePlan | null {
    if (this.state.status !== 'validated') return null;
    const { backup } = this.state;
    const { footprints, settings, storage } = this.dependencies;
    void footprints.revision;
    const newDates = storage.restoreStaging.listNewDates();
    const conflicts = storage.restoreStaging.listConflicts();
    const { createdAt, footprintDates } = backup.manifest;
    return {
      createdAt,
      newDates,
      conflicts,
      identicalFootprintCount: footprintDates.length - newDates.length - conflicts.length,
      newRouteCount: backup.newRouteCount,
      newWaypointCount: backup.newWaypoints.length,
      hasDifferentSettings: !isMatch(settings.values, backup.settings),
    };
  }

  async validatePickedFile(): Promise<void> {
    const file = await this.dependencies.platform.filePicker.pickFile();
    if (!file) return;
    const signal = this.replaceTask();
    this.setState({ status: 'validating', percent: 0 });
    try {
      const backup = await this.stageFile(file.uri, signal);
      signal.throwIfAborted();
      this.setState({ status: 'validated', backup });
    } catch (error) {
      if (!signal.aborted) this.handleError(error);
    }
  }

  confirmRestore(choices: RestoreChoices): void {
    if (this.state.status !== 'validated') return;
    const { backup } = this.state;
    let footprintCount: number;
    try {
      footprintCount = commitRestore(this.dependencies, backup, choices);
    } catch (error) {
      return this.handleError(error);
    }
    const { routes, settings, waypoints } = this.dependencies;
    routes.reloadRoutes();
    waypoints.reloadWaypoints();
    settings.reloadSettings();
    const routeCount = backup.newRouteCount;
    const waypointCount = backup.newWaypoints.length;
    this.setState({ status: 'completed', result: { footprintCount, routeCount, waypointCount } });
    this.discardStagedRows();
  }

  /** Cancels a restore that is not confirmed, or dismisses the outcome of the last one. */
  resetRestore(): void {
    this.setState({ status: 'idle' });
    this.discardStagedRows();
  }

  /** Deletes the file, which is the picker's copy. */
  private async stageFile(uri: string, signal: AbortSignal): Promise<StagedBackup> {
    const { fileSystem } = this.dependencies.platform;
    const file = fileSystem.openForReading(uri);
    try {
      const task = stageBackup(this.dependencies, file, (fraction) =>
        this.setState({ status: 'validating', percent: Math.floor(fraction * 100) }),
      );
      return await runInTimeSlices(task, signal);
    } finally {
      file.close();
      fileSystem.deleteEntry(uri);
    }
  }

  private handleError(error: unknown): void {
    const message = reportFailure(this.dependencies.platform.diagnostics, 'restoreBackup', error);
    this.setState({ status: 'failed', message });
    this.discardStagedRows();
  }

  /** When this fails or is interrupted, the next restore or launch repeats it. */
  private discardStagedRows(): void {
    const { platform, storage } = this.dependencies;
    const signal = this.replaceTask();
    runInTimeSlices(storage.restoreStaging.discardRows(), signal).catch((error: unknown) => {
      if (!signal.aborted) platform.diagnostics.logError('discardStagedRows', error);
    });
  }

  /** Aborts the task that uses the staging tables, and returns the signal for the next one. */
  private replaceTask(): AbortSignal {
    this.abortController.abort();
    this.abortController = new AbortController();
    return this.abortController.signal;
  }

  private setState(state: RestoreState): void {
    this.state = state;
  }
}
