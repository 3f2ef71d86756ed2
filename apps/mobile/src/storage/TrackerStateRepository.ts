import type { SqlDatabase } from '../platform/database/SqlDatabase';

export class TrackerStateRepository {
  constructor(private readonly database: SqlDatabase) {}

  loadState(): string | null {
    const [row] = this.database.getAllSync<{ json: string }>('SELECT json FROM trackerState', []);
    return row?.json ?? null;
  }

  saveState(serializedState: string): void {
    this.database.runSync('REPLACE INTO trackerState (id, json) VALUES (1, ?)', [serializedState]);
  }
}
