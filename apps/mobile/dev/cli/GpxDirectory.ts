import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exportFootprints } from '../../src/features/export/exportFootprints';
import { readFile } from '../../src/platform/files/readFile';
import type { Footprint } from '../../src/storage/Footprint';
import type { Storage } from '../../src/storage/Storage';
import { createFakePlatform } from '../fakes/createFakePlatform';

/** Saves the files that the app's Export GPX action shares. */
export class GpxDirectory {
  private readonly fileCountByName = new Map<string, number>();

  constructor(private readonly directory: string) {}

  async exportFootprints(storage: Storage, footprints: readonly Footprint[]): Promise<void> {
    const platform = createFakePlatform(storage.database);
    for (const footprint of footprints) await exportFootprints({ platform, storage }, [footprint]);

    mkdirSync(this.directory, { recursive: true });
    for (const { uri } of platform.sharing.sharedFiles) {
      writeFileSync(this.reservePath(uri), readFile(platform.fileSystem, uri));
    }
  }

  /** Recordings of the same date have the same file name, so later ones get `-2`, `-3` and so on. */
  private reservePath(sharedUri: string): string {
    const { name, ext } = path.parse(sharedUri);
    const fileCount = (this.fileCountByName.get(name) ?? 0) + 1;
    this.fileCountByName.set(name, fileCount);
    return path.join(this.directory, fileCount > 1 ? `${name}-${fileCount}${ext}` : name + ext);
  }
}
