import type { Position } from '@hiking/tracker';
import { computed, computedStruct, makeObservable } from 'mobx';

import type { CoreServices } from '../../../CoreServices';
import type { NavigationStore } from '../../routes/NavigationStore';
import { computeDaylight, findMissedSunset, type Daylight } from './computeDaylight';

/** The sun at the last known position. */
export class DaylightStore {
  constructor(
    private readonly dependencies: Pick<CoreServices, 'time' | 'tracking'>,
    private readonly navigation: NavigationStore,
  ) {
    makeObservable<this, 'roundedPosition'>(this, {
      roundedPosition: computedStruct,
      current: computed,
      missedSunsetAt: computed,
    });
  }

  /** Null until there is a fix. */
  get current(): Daylight | null {
    const position = this.roundedPosition;
    return position && computeDaylight(position, this.dependencies.time.minuteStartMs);
  }

  /** The time of sunset, if the hiker reaches the end of the followed route after it. */
  get missedSunsetAt(): number | null {
    const { arrivalTimeMs } = this.navigation;
    if (arrivalTimeMs === null || !this.roundedPosition) return null;
    return findMissedSunset(
      this.roundedPosition,
      this.dependencies.time.minuteStartMs,
      arrivalTimeMs,
    );
  }

  /** Rounded to about 1 km, so that the sun is not computed again on every fix. */
  private get roundedPosition(): Position | null {
    const fix = this.dependencies.tracking.lastFix;
    return fix && { lat: Math.round(fix.lat * 100) / 100, lon: Math.round(fix.lon * 100) / 100 };
  }
}
