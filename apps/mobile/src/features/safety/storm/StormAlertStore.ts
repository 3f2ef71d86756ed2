import { computeDistanceM, type Fix, type PressureEvent, type TrackerEvent } from '@hiking/tracker';
import { action, computed, computedStruct, makeObservable, observableRef, reaction } from 'mobx';

import type { CoreServices } from '../../../CoreServices';
import { computePressureTrend, type PressureTrend } from './computePressureTrend';
import { describeStormWarning, STORM_WARNING_TITLE } from './describePressure';
import { PressureWindow } from './PressureWindow';
import {
  addPressureSample,
  getActiveWarning,
  INITIAL_STORM_ALERT_STATE,
  type StormAlertState,
  type StormWarning,
} from './StormAlertState';

const SAMPLE_INTERVAL_MS = 10 * 60_000;
/** Fetching water does not restart the trend, but moving on does. */
const MAX_DISPLACEMENT_M = 200;
/** Excludes the cell tower fixes that arrive while Resting. */
const MAX_FIX_ERROR_M = 100;

type StormAlertDependencies = Pick<
  CoreServices,
  'access' | 'platform' | 'settings' | 'storage' | 'time' | 'toasts' | 'tracking'
>;

/** Watches the pressure while the phone stays at one position, and notifies of a rapid fall. */
export class StormAlertStore {
  private state: StormAlertState;
  /** The position of the trend. It is not stored, so the database has no record of it. */
  private anchorFix: Fix | null = null;
  private lastAccurateFix: Fix | null = null;
  private readonly pressureWindow = new PressureWindow();

  constructor(private readonly dependencies: StormAlertDependencies) {
    const { platform, storage, tracking } = dependencies;
    const serializedState = this.isEnabled ? storage.stormAlertState.loadState() : null;
    this.state = serializedState
      ? (JSON.parse(serializedState) as StormAlertState)
      : INITIAL_STORM_ALERT_STATE;
    makeObservable<this, 'state' | 'setState'>(this, {
      state: observableRef,
      trend: computedStruct,
      warning: computed,
      setState: action,
    });

    tracking.addEventListener((event) => {
      if (this.isEnabled) this.handleEvent(event);
    });
    reaction(
      () => this.isEnabled,
      (isEnabled) => {
        platform.sensorSource.setRestingPressureSampling(isEnabled);
        if (!isEnabled) this.setState(INITIAL_STORM_ALERT_STATE);
      },
      { fireImmediately: true },
    );
  }

  get isEnabled(): boolean {
    return this.dependencies.settings.values.isStormAlertEnabled;
  }

  /** Null when there is too little data. */
  get trend(): PressureTrend | null {
    const nowMs = Math.max(this.dependencies.time.minuteStartMs, this.state.lastSample?.t ?? 0);
    return computePressureTrend(this.state.intervals, nowMs);
  }

  get warning(): StormWarning | null {
    return getActiveWarning(this.state, this.dependencies.time.minuteStartMs);
  }

  async setEnabled(isStormAlertEnabled: boolean): Promise<void> {
    this.dependencies.settings.updateSettings({ isStormAlertEnabled });
    if (isStormAlertEnabled) await this.requestNotifications();
  }

  /** Call it when the user has enabled the alert. */
  async requestNotifications(): Promise<void> {
    const { platform, toasts } = this.dependencies;
    if (await platform.notifier.requestPermission()) return;
    toasts.showToast('Notifications are off, so storm warnings appear only in the app.');
  }

  private handleEvent(event: TrackerEvent): void {
    const { lastFix } = this.dependencies.tracking.snapshot;
    if (lastFix && lastFix.hAccM <= MAX_FIX_ERROR_M) this.lastAccurateFix = lastFix;

    if (event.type === 'activity') {
      const isActivityMoving = event.activity !== 'stationary' && event.activity !== 'unknown';
      if (isActivityMoving !== this.state.isActivityMoving) {
        this.setState({ ...this.state, isActivityMoving });
      }
    }
    if (event.type === 'pressure') this.handlePressure(event);
    if (!this.state.hasMovedSinceSample && this.mayBeMoving()) {
      this.setState({ ...this.state, hasMovedSinceSample: true });
    }
  }

  /** Paused counts as moving, because movement is not observed then. */
  private mayBeMoving(): boolean {
    const { access, tracking } = this.dependencies;
    const { trackingState, isInVehicle } = tracking.snapshot;
    if (trackingState !== 'resting' || isInVehicle) return true;
    return this.state.isActivityMoving && access.trackerCapabilities.hasMotionActivity;
  }

  /** Whether a sensor would have reported movement after the time `t`. */
  private wasMovementObservable(t: number): boolean {
    const { hasMotionActivity, locationAccess } = this.dependencies.access.trackerCapabilities;
    return (hasMotionActivity && locationAccess === 'always') || (this.lastAccurateFix?.t ?? 0) > t;
  }

  /** Returns whether the anchor moved away from an earlier one. */
  private updateAnchor(): boolean {
    const fix = this.lastAccurateFix;
    if (!fix) return false;
    this.anchorFix ??= fix;
    const uncertaintyM = this.anchorFix.hAccM + fix.hAccM;
    const hasMoved = computeDistanceM(this.anchorFix, fix) > MAX_DISPLACEMENT_M + uncertaintyM;
    if (hasMoved) this.anchorFix = fix;
    return hasMoved;
  }

  private handlePressure(event: PressureEvent): void {
    const { t } = event;
    const lastSampleT = this.state.lastSample?.t ?? 0;
    this.pressureWindow.addEvent(event);
    // The difference is negative after the clock has stepped back.
    if (Math.abs(t - lastSampleT) < SAMPLE_INTERVAL_MS) return;

    let { state } = this;
    if (this.updateAnchor()) state = { ...state, intervals: [], hasMovedSinceSample: true };
    if (!this.wasMovementObservable(lastSampleT)) state = { ...state, hasMovedSinceSample: true };
    this.setState(addPressureSample(state, { t, pressureHPa: this.pressureWindow.getMedianHPa() }));
    if (this.state.warning && !getActiveWarning(state, t))
      this.showNotification(this.state.warning);
  }

  private showNotification(warning: StormWarning): void {
    const { platform, settings } = this.dependencies;
    const body = describeStormWarning(warning, settings.formatter);
    platform.notifier
      .showNotification({ id: 'storm-warning', title: STORM_WARNING_TITLE, body })
      .catch((error: unknown) => platform.diagnostics.logError('showStormWarning', error));
  }

  private setState(state: StormAlertState): void {
    if (state === this.state) return;
    this.state = state;
    const { platform, storage } = this.dependencies;
    try {
      storage.stormAlertState.saveState(JSON.stringify(state));
    } catch (error) {
      // The alert continues from memory, and the next change saves again.
      platform.diagnostics.logError('saveStormAlertState', error);
    }
  }
}
