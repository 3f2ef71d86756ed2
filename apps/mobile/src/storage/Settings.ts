import { DEFAULT_TRACKER_CONFIGURATION } from '@hiking/tracker';

export type Units = 'metric' | 'imperial';

export type ThemeName = 'dark' | 'light' | 'night';

export type MapLayer = 'standard' | 'topo' | 'grid';

export interface Settings {
  units: Units;
  theme: ThemeName;
  /** Null selects the platform's default. */
  mapLayer: MapLayer | null;
  stationaryTimeoutMin: number;
  floorHeightM: number;
  /** The barometric offset that the last manual calibration set. */
  manualAltOffsetM: number | null;
  /** Null until the user has answered the first-launch screen. */
  consentShownAt: number | null;
  isStormAlertEnabled: boolean;
  hidesShortDays: boolean;
  lastBackupAt: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  theme: 'dark',
  mapLayer: null,
  stationaryTimeoutMin: DEFAULT_TRACKER_CONFIGURATION.stationaryTimeoutMin,
  floorHeightM: DEFAULT_TRACKER_CONFIGURATION.floorHeightM,
  manualAltOffsetM: null,
  consentShownAt: null,
  isStormAlertEnabled: false,
  hidesShortDays: false,
  lastBackupAt: null,
};
