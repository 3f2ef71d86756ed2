import type { TrackerConfiguration } from '@hiking/tracker';
import { makeObservable, observableStruct, reaction, runInAction } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import type { DeviceAccessStatus } from '../../platform/access/DeviceAccess';

type AccessDependencies = Pick<CoreServices, 'platform' | 'settings' | 'time' | 'tracking'>;

type TrackerCapabilities = Pick<
  TrackerConfiguration,
  'hasBarometer' | 'hasMotionActivity' | 'locationAccess'
>;

function getLocationAccess(
  status: DeviceAccessStatus | null,
): TrackerConfiguration['locationAccess'] {
  if (!status?.areLocationServicesEnabled || !status.isLocationPrecise) return 'none';
  if (status.locationPermission === 'always') return 'always';
  return status.locationPermission === 'whenInUse' ? 'foreground' : 'none';
}

/** The permissions and sensors, read at launch and on each return to the foreground. */
export class AccessStore {
  /** Null until the first read. */
  status: DeviceAccessStatus | null = null;

  constructor(private readonly dependencies: AccessDependencies) {
    makeObservable(this, { status: observableStruct });
    reaction(
      () => dependencies.platform.deviceState.isForeground,
      () => void this.refreshStatus(),
      { fireImmediately: true },
    );
  }

  get trackerCapabilities(): TrackerCapabilities {
    return {
      hasBarometer: this.status?.hasBarometer ?? false,
      hasMotionActivity: this.status?.motionPermission === 'granted',
      locationAccess: getLocationAccess(this.status),
    };
  }

  async refreshStatus(): Promise<void> {
    const { deviceAccess, diagnostics } = this.dependencies.platform;
    try {
      const status = await deviceAccess.getStatus();
      runInAction(() => {
        this.status = status;
      });
    } catch (error) {
      diagnostics.logError('readPermissions', error);
    }
  }
}
