/** What the user and the hardware allow. */
export interface DeviceAccessStatus {
  locationPermission: 'undetermined' | 'denied' | 'whenInUse' | 'always';
  isLocationPrecise: boolean;
  areLocationServicesEnabled: boolean;
  motionPermission: 'undetermined' | 'denied' | 'granted' | 'unavailable';
  hasBarometer: boolean;
}

export interface DeviceAccess {
  /** Opens no prompt. */
  getStatus(): Promise<DeviceAccessStatus>;
  /** Opens the platform's sequence of permission prompts. */
  requestPermissions(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
