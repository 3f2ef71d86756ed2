import { action, computed, makeObservable, observableRef } from 'mobx';

import type { DeviceState } from '../../platform/system/SystemServices';
import type { Settings } from '../../storage/Settings';
import type { SettingsRepository } from '../../storage/SettingsRepository';
import { UnitFormatter } from '../../ui/UnitFormatter';

export class SettingsStore {
  values: Settings;

  constructor(
    private readonly repository: SettingsRepository,
    private readonly deviceState: DeviceState,
  ) {
    this.values = repository.loadSettings();
    makeObservable(this, {
      values: observableRef,
      formatter: computed({ keepAlive: true }),
      reloadSettings: action,
    });
  }

  get formatter(): UnitFormatter {
    return new UnitFormatter(this.values.units, this.deviceState.locale);
  }

  updateSettings(changes: Partial<Settings>): void {
    this.repository.saveSettings(changes);
    this.reloadSettings();
  }

  reloadSettings(): void {
    this.values = this.repository.loadSettings();
  }
}
