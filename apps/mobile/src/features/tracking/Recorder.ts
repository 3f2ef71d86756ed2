import {
  createTracker,
  type RecordedFootprint,
  type SamplingMode,
  type Tracker,
  type TrackerEvent,
  type TrackerOutput,
  type TrackerSnapshot,
} from '@hiking/tracker';

import type { Storage } from '../../storage/Storage';

const COMMIT_RETRY_INTERVAL_MS = 10_000;

interface RecorderListener {
  onCommit(outputs: readonly TrackerOutput[]): void;
  onCommitError(error: unknown): void;
}

/**
 * Runs the tracker and commits its outputs together with its state. When a commit fails, the
 * outputs stay in memory and the commit is retried.
 */
export class Recorder {
  private tracker: Tracker;
  private pendingOutputs: TrackerOutput[] = [];
  private lastFailureAt = -Infinity;

  constructor(
    private readonly storage: Storage,
    private readonly listener: RecorderListener,
  ) {
    this.tracker = this.restoreTracker(storage.trackerState.loadState());
  }

  getSnapshot(): TrackerSnapshot {
    return this.tracker.getSnapshot();
  }

  getSamplingMode(): SamplingMode {
    return this.tracker.getSamplingMode();
  }

  processEvent(event: TrackerEvent): void {
    this.pendingOutputs.push(...this.tracker.processEvent(event));
    if (this.pendingOutputs.length === 0) return;

    const nowMs = event.receivedAt ?? event.t;
    // The absolute value keeps retries running after the clock steps back.
    if (Math.abs(nowMs - this.lastFailureAt) < COMMIT_RETRY_INTERVAL_MS) return;
    try {
      this.commitPendingOutputs();
    } catch (error) {
      this.lastFailureAt = nowMs;
      this.listener.onCommitError(error);
    }
  }

  /**
   * Runs `modify`, which deletes or replaces stored footprints of `dates`, in one transaction with
   * the matching change of the tracker state. On an error, neither changes.
   */
  modifyFootprints(dates: readonly string[], nowMs: number, modify: () => void): void {
    this.commitPendingOutputs();
    const previousState = this.tracker.serializeState();
    try {
      this.storage.database.withTransactionSync(() => {
        modify();
        this.storage.navigation.deleteOrphanedRoute();
        this.writeOutputs(
          dates.flatMap((date) =>
            this.tracker.processEvent({ type: 'footprintDeleted', t: nowMs, date }),
          ),
        );
      });
    } catch (error) {
      this.tracker = this.restoreTracker(previousState);
      throw error;
    }
  }

  private restoreTracker(serializedState: string | null): Tracker {
    return createTracker({ serializedState, findFootprint: (date) => this.findFootprint(date) });
  }

  private findFootprint(date: string): RecordedFootprint | null {
    const pendingFootprint = this.pendingOutputs
      .flatMap((output) => ('footprint' in output ? [output.footprint] : []))
      .findLast((footprint) => footprint.date === date);
    return pendingFootprint ?? this.storage.footprints.findByDate(date);
  }

  private commitPendingOutputs(): void {
    const outputs = this.pendingOutputs;
    this.storage.database.withTransactionSync(() => this.writeOutputs(outputs));
    this.pendingOutputs = [];
    this.listener.onCommit(outputs);
  }

  private writeOutputs(outputs: readonly TrackerOutput[]): void {
    for (const output of outputs) this.writeOutput(output);
    this.storage.trackerState.saveState(this.tracker.serializeState());
  }

  private writeOutput(output: TrackerOutput): void {
    const { footprints, settings } = this.storage;
    switch (output.type) {
      case 'pointSaved':
        footprints.insertPoint(footprints.saveSummary(output.footprint), output.point);
        break;
      case 'footprintUpdated':
        footprints.saveSummary(output.footprint);
        break;
      case 'altitudeCorrected': {
        const footprintId = footprints.saveSummary(output.footprint);
        footprints.shiftAltitudes(footprintId, output.firstPointIndex, output.deltaM);
        break;
      }
      case 'altitudeCalibrated':
        settings.saveSettings({ manualAltOffsetM: output.manualAltOffsetM });
        break;
      case 'floorHeightCalibrated':
        settings.saveSettings({ floorHeightM: output.floorHeightM });
        break;
      case 'trackingStateChanged':
      case 'checkpoint':
        break;
    }
  }
}
