import type {
  Fix,
  RecordedFootprint,
  SamplingMode,
  TrackerConfiguration,
  TrackerEvent,
  TrackerOutput,
  TrackerSnapshot,
  TrackingState,
} from '@hiking/tracker';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';

import type { PlatformServices } from '../../platform/PlatformServices';
import type { Footprint, TrackPoint } from '../../storage/Footprint';
import type { Storage } from '../../storage/Storage';
import { classifyStorageError, type StorageFailure } from '../../storage/StorageFailure';
import type { SettingsStore } from '../settings/SettingsStore';
import type { FootprintStore } from './FootprintStore';
import { Recorder } from './Recorder';
import type { TimeStore } from './TimeStore';

const NO_POINTS: readonly TrackPoint[] = [];

interface TrackingDependencies {
  platform: Pick<PlatformServices, 'clock' | 'diagnostics'>;
  storage: Storage;
  footprints: FootprintStore;
  settings: SettingsStore;
  time: TimeStore;
}

type EventListener = (event: TrackerEvent) => void;

/** The observable state of the recorder, and the commands that screens send to it. */
export class TrackingStore {
  /** Replaced on every event. */
  snapshot: TrackerSnapshot;
  /** Copied from `snapshot`, because an observed computed value would run on every event. */
  trackingState: TrackingState = 'resting';
  isGpsWeak = false;
  /** Why the latest commit failed, or null when it succeeded. */
  storageFailure: StorageFailure | null = null;
  /** The number of visible screens that show the live position. */
  positionDisplayCount = 0;
  isPositionShared = false;

  /** The fields of `samplingMode`, which is too slow to compare structurally on every event. */
  private locationAccuracy: SamplingMode['locationAccuracy'] = 'off';
  private needsBackgroundExecution = false;
  private recorder: Recorder;
  private readonly eventListeners: EventListener[] = [];

  constructor(private readonly dependencies: TrackingDependencies) {
    this.recorder = this.createRecorder();
    this.snapshot = this.recorder.getSnapshot();
    this.readRecorder();
    makeObservable<this, keyof SamplingMode>(this, {
      snapshot: observableRef,
      trackingState: observable,
      isGpsWeak: observable,
      locationAccuracy: observable,
      needsBackgroundExecution: observable,
      storageFailure: observable,
      positionDisplayCount: observable,
      isPositionShared: observable,
      lastFix: computed,
      todayFootprint: computed,
      todayPoints: computed,
      processEvents: action,
      modifyFootprints: action,
      reloadRecorder: action,
      addPositionDisplay: action,
      setPositionShared: action,
    });
  }

  get samplingMode(): SamplingMode {
    const { locationAccuracy, needsBackgroundExecution } = this;
    return { locationAccuracy, needsBackgroundExecution };
  }

  get lastFix(): Fix | null {
    return this.snapshot.lastFix;
  }

  /** Today's stored footprint. */
  get todayFootprint(): Footprint | null {
    const { footprints, time } = this.dependencies;
    return footprints.findByDate(time.todayDate);
  }

  /** Today's footprint, including the movement since the last commit. */
  get todayTotals(): RecordedFootprint | null {
    const { footprint } = this.snapshot;
    return footprint?.date === this.dependencies.time.todayDate ? footprint : this.todayFootprint;
  }

  get todayPoints(): readonly TrackPoint[] {
    const footprint = this.todayFootprint;
    return footprint ? this.dependencies.footprints.getPoints(footprint.id) : NO_POINTS;
  }

  processEvents(events: readonly TrackerEvent[]): void {
    for (const event of events) {
      try {
        this.recorder.processEvent(event);
        for (const listener of this.eventListeners) listener(event);
      } catch (error) {
        // One failing event must not discard the rest of its batch.
        this.dependencies.platform.diagnostics.logError('processEvent', error);
      }
    }
    this.readRecorder();
  }

  /** `listener` receives every event, for the lifetime of the app. */
  addEventListener(listener: EventListener): void {
    this.eventListeners.push(listener);
  }

  sendControl(type: 'start' | 'pause' | 'resume'): void {
    this.processEvents([{ type, t: this.getNowMs() }]);
  }

  calibrateAltitude(altM: number): void {
    this.processEvents([{ type: 'calibration', t: this.getNowMs(), altM }]);
  }

  calibrateFloor(floor: number): void {
    this.processEvents([{ type: 'floorCalibration', t: this.getNowMs(), floor }]);
  }

  configureTracker(configuration: Partial<TrackerConfiguration>): void {
    this.processEvents([{ type: 'configuration', t: this.getNowMs(), configuration }]);
  }

  /** The only way to delete or replace stored points. `modify` runs inside a transaction. */
  modifyFootprints(dates: readonly string[], modify: () => void): void {
    this.recorder.modifyFootprints(dates, this.getNowMs(), modify);
    this.dependencies.footprints.notifyChange({ hasModifiedPoints: true });
    this.readRecorder();
  }

  deleteFootprint({ id, date }: Footprint): void {
    this.modifyFootprints([date], () => this.dependencies.storage.footprints.deleteFootprint(id));
  }

  /** Discards the tracker and its uncommitted outputs, and continues from the database. */
  reloadRecorder(): void {
    this.recorder = this.createRecorder();
    this.storageFailure = null;
    this.dependencies.footprints.notifyChange({ hasModifiedPoints: true });
    this.readRecorder();
  }

  /** Keeps location on, also while Resting or Paused, until the returned function is called. */
  addPositionDisplay(): () => void {
    this.positionDisplayCount += 1;
    return action(() => {
      this.positionDisplayCount -= 1;
    });
  }

  setPositionShared(isPositionShared: boolean): void {
    this.isPositionShared = isPositionShared;
  }

  private getNowMs(): number {
    return this.dependencies.platform.clock.getNowMs();
  }

  private readRecorder(): void {
    const snapshot = this.recorder.getSnapshot();
    const samplingMode = this.recorder.getSamplingMode();
    this.snapshot = snapshot;
    this.trackingState = snapshot.trackingState;
    this.isGpsWeak = snapshot.isGpsWeak;
    this.locationAccuracy = samplingMode.locationAccuracy;
    this.needsBackgroundExecution = samplingMode.needsBackgroundExecution;
    this.dependencies.time.readClock();
  }

  private createRecorder(): Recorder {
    return new Recorder(this.dependencies.storage, {
      onCommit: (outputs) => this.handleCommit(outputs),
      onCommitError: (error) => this.handleCommitError(error),
    });
  }

  private handleCommit(outputs: readonly TrackerOutput[]): void {
    const { footprints, platform, settings } = this.dependencies;
    this.storageFailure = null;
    for (const output of outputs) {
      if ('footprint' in output) {
        footprints.notifyChange({ hasModifiedPoints: output.type === 'altitudeCorrected' });
      } else if (output.type === 'trackingStateChanged') {
        platform.diagnostics.logEvent(`trackingState: ${output.trackingState}`);
      } else if (output.type === 'altitudeCalibrated' || output.type === 'floorHeightCalibrated') {
        settings.reloadSettings();
      }
    }
  }

  private handleCommitError(error: unknown): void {
    this.storageFailure = classifyStorageError(error);
    this.dependencies.platform.diagnostics.logError('commitTrack', error);
  }
}
