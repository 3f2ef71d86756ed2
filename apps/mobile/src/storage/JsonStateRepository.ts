import type { SqlDatabase } from '../platform/database/SqlDatabase';

/** A table with one row, which holds the serialized state of a component across restarts. */
export class JsonStateRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly tableName: 'trackerState' | 'stormAlertState',
  ) {}

  loadState(): string | null {
    const [row] = this.database.getAllSync<{ json: string }>(
      `SELECT json FROM ${this.tableName}`,
      [],
    );
    return row?.json ?? null;
  }

  saveState(json: string): void {
    this.database.runSync(`REPLACE INTO ${this.tableName} (id, json) VALUES (1, ?)`, [json]);
  }
}
