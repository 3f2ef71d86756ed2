import type { SqlDatabase } from '../platform/database/SqlDatabase';
import { DEFAULT_SETTINGS, type Settings } from './Settings';

/** One row per changed setting, so that a new setting needs no migration. */
export class SettingsRepository {
  constructor(private readonly database: SqlDatabase) {}

  loadSettings(): Settings {
    const rows = this.database.getAllSync<{ key: string; json: string }>(
      'SELECT key, json FROM settings',
      [],
    );
    const entries = rows.map(({ key, json }): [string, unknown] => [key, JSON.parse(json)]);
    return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
  }

  /** Writes all changes in one statement. */
  saveSettings(changes: Partial<Settings>): void {
    const rows = Object.entries(changes).map(([key, value]) => [key, JSON.stringify(value)]);
    if (rows.length === 0) return;
    const placeholders = rows.map(() => '(?, ?)').join();
    this.database.runSync(`REPLACE INTO settings (key, json) VALUES ${placeholders}`, rows.flat());
  }
}
