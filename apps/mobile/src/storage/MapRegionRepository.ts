import type { SqlDatabase } from '../platform/database/SqlDatabase';
import type { GeoBounds } from '../platform/maps/GeoBounds';
import { createInsertSql } from './createInsertSql';

export interface MapRegion extends GeoBounds {
  readonly id: string;
  readonly name: string;
  /** The local date on which the download started, as YYYY-MM-DD. */
  readonly date: string;
  /** A `deleting` region keeps its row until its files are gone, so that a kill orphans none. */
  readonly status: 'incomplete' | 'ready' | 'deleting';
  /** Includes the files shared with other regions. 0 until the region is ready. */
  readonly sizeBytes: number;
  /** Counts toward the provider's limit, across interruptions. */
  readonly transferredVectorBytes: number;
}

/** The offline map regions. Their tiles are files, which the region's bounds identify. */
export class MapRegionRepository {
  constructor(private readonly database: SqlDatabase) {}

  /** Newest first. */
  listRegions(): MapRegion[] {
    return this.database.getAllSync<MapRegion>('SELECT * FROM mapRegions ORDER BY rowid DESC', []);
  }

  insertRegion(id: string, name: string, date: string, bounds: GeoBounds): void {
    this.database.runSync(
      createInsertSql('mapRegions', ['id', 'name', 'date', 'west', 'south', 'east', 'north']),
      [id, name, date, bounds.west, bounds.south, bounds.east, bounds.north],
    );
  }

  renameRegion(id: string, name: string): void {
    this.database.runSync('UPDATE mapRegions SET name = ? WHERE id = ?', [name, id]);
  }

  saveTransferredVectorBytes(id: string, byteCount: number): void {
    this.database.runSync('UPDATE mapRegions SET transferredVectorBytes = ? WHERE id = ?', [
      byteCount,
      id,
    ]);
  }

  markRegionReady(id: string, sizeBytes: number): void {
    this.database.runSync("UPDATE mapRegions SET status = 'ready', sizeBytes = ? WHERE id = ?", [
      sizeBytes,
      id,
    ]);
  }

  markRegionDeleting(id: string): void {
    this.database.runSync("UPDATE mapRegions SET status = 'deleting' WHERE id = ?", [id]);
  }

  deleteRegion(id: string): void {
    this.database.runSync('DELETE FROM mapRegions WHERE id = ?', [id]);
  }

  deleteAllRegions(): void {
    this.database.execSync('DELETE FROM mapRegions');
  }
}
