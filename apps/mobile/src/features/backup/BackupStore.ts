import { action, computed, makeObservable, observableStruct, when } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import { AtomicFileWriter } from '../../platform/files/AtomicFileWriter';
import type { FileType } from '../../platform/system/SystemServices';
import { runInTimeSlices } from '../../scheduling/runInTimeSlices';
import { findFirstEndedAt } from '../../storage/findFirstEndedAt';
import type { Manifest } from './format/backupFormat';
import { writeBackup } from './format/writeBackup';
import { reportFailure } from './reportFailure';

const ZIP_FILE_TYPE: FileType = { mimeType: 'application/zip', uti: 'public.zip-archive' };
const REMINDER_DELAY_MS = 30 * 86_400_000;

type BackupState =
  | { status: 'idle' }
  | { status: 'running'; percent: number }
  | { status: 'failed'; message: string };

type BackupDependencies = Pick<
  CoreServices,
  'footprints' | 'platform' | 'settings' | 'storage' | 'time'
>;

/** Writes a backup and opens the share sheet. The outcome is reported in `state`. */
export class BackupStore {
  state: BackupState = { status: 'idle' };

  private abortController = new AbortController();

  constructor(private readonly dependencies: BackupDependencies) {
    makeObservable<this, 'setState'>(this, {
      state: observableStruct,
      isReminderDue: computed,
      setState: action,
    });
  }

  /** Whether a footprint has been in no backup for a month. */
  get isReminderDue(): boolean {
    const { footprints, settings, storage, time } = this.dependencies;
    void footprints.revision;
    const endedAt = findFirstEndedAt(storage.database, settings.values.lastBackupAt ?? 0);
    return endedAt !== null && time.minuteStartMs - endedAt >= REMINDER_DELAY_MS;
  }

  async shareBackup(): Promise<void> {
    if (this.state.status === 'running') return;
    const { platform, settings } = this.dependencies;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.setState({ status: 'running', percent: 0 });
    try {
      const uri = this.prepareFileUri();
      const { createdAt } = await this.writeFile(uri, signal);
      // The share sheet cannot open in the background.
      await when(() => platform.deviceState.isForeground, { signal });
      await platform.sharing.shareFile(uri, ZIP_FILE_TYPE);
      settings.updateSettings({ lastBackupAt: createdAt });
      this.setState({ status: 'idle' });
    } catch (error) {
      if (signal.aborted) return;
      const message = reportFailure(platform.diagnostics, 'createBackup', error);
      this.setState({ status: 'failed', message });
    }
  }

  /** Cancels a running backup, or dismisses the failure of the last one. */
  resetBackup(): void {
    this.abortController.abort();
    this.setState({ status: 'idle' });
  }

  /** The receiving app may read a backup much later, so only the next backup deletes it. */
  private prepareFileUri(): string {
    const { platform, time } = this.dependencies;
    const directoryUri = `${platform.fileSystem.cacheDirectoryUri}/backups`;
    platform.fileSystem.deleteEntry(directoryUri);
    return `${directoryUri}/${platform.random.createUuid()}/hiking-backup-${time.todayDate}.zip`;
  }

  private async writeFile(uri: string, signal: AbortSignal): Promise<Manifest> {
    const writer = new AtomicFileWriter(this.dependencies.platform.fileSystem, uri);
    try {
      const task = writeBackup(this.dependencies, writer, (fraction) =>
        this.setState({ status: 'running', percent: Math.floor(fraction * 100) }),
      );
      const manifest = await runInTimeSlices(task, signal);
      signal.throwIfAborted();
      writer.commit();
      return manifest;
    } finally {
      writer.dispose();
    }
  }

  private setState(state: BackupState): void {
    this.state = state;
  }
}
