import type { CoreServices } from '../../CoreServices';
import { findFirstEndedAt } from '../../storage/findFirstEndedAt';
import type { Storage } from '../../storage/Storage';
import type { StagedBackup } from './stageBackup';

export interface RestoreChoices {
  /** The conflicting dates on which the user chose the backup's footprint. */
  replacedDates: ReadonlySet<string>;
  restoresSettings: boolean;
}

/** Applies `backup` in one transaction, and returns the number of footprints that it stored. */
export function commitRestore(
  { platform, storage, tracking }: Pick<CoreServices, 'platform' | 'storage' | 'tracking'>,
  backup: StagedBackup,
  choices: RestoreChoices,
): number {
  const { footprints, restoreStaging, settings, waypoints } = storage;
  const replacedDates = restoreStaging
    .listConflicts()
    .map(({ date }) => date)
    .filter((date) => choices.replacedDates.has(date));
  const restoredDates = [...restoreStaging.listNewDates(), ...replacedDates];

  tracking.modifyFootprints(restoredDates, () => {
    advanceLastBackupAt(storage, Math.min(backup.manifest.createdAt, platform.clock.getNowMs()));
    for (const date of replacedDates) {
      const footprint = footprints.findByDate(date);
      if (footprint) footprints.deleteFootprint(footprint.id);
    }
    restoreStaging.publishRows();
    for (const waypoint of backup.newWaypoints) waypoints.mergeWaypoint(waypoint);
    if (choices.restoresSettings) settings.saveSettings(backup.settings);
  });
  return restoredDates.length;
}

/** Restored footprints need no backup reminder, but older footprints of this phone still do. */
function advanceLastBackupAt({ database, settings }: Storage, createdAt: number): void {
  const lastBackupAt = settings.loadSettings().lastBackupAt ?? 0;
  const firstEndedAt = findFirstEndedAt(database, lastBackupAt) ?? Infinity;
  if (lastBackupAt < createdAt && createdAt < firstEndedAt) {
    settings.saveSettings({ lastBackupAt: createdAt });
  }
}
