import type { Activity, ActivityEvent } from '@hiking/tracker';

import type { TruthSample } from '../scenarios/generateTruth';

/** Reports an activity once, after it has lasted `delayS`. A shorter one is never reported. */
export class ActivityModel {
  private reportedActivity: Activity | null = null;
  private currentActivity: Activity | null = null;
  private currentSince = 0;

  constructor(private readonly delayS: number) {}

  detectChange({ t, activity }: TruthSample): ActivityEvent | null {
    if (activity !== this.currentActivity) {
      this.currentActivity = activity;
      this.currentSince = t;
    }
    if (activity === this.reportedActivity || t - this.currentSince < this.delayS * 1000) {
      return null;
    }
    this.reportedActivity = activity;
    return { type: 'activity', t, activity, confidence: 'high' };
  }

  /** Ends the subscription. The next one reports the current activity again. */
  reset(): void {
    this.reportedActivity = null;
    this.currentActivity = null;
  }
}
