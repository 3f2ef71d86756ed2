import type { ControlEvent, SamplingMode, SensorEvent } from '@hiking/tracker';

/** Control events come from the buttons of Android's recording notification. */
export type SensorSourceEvent = SensorEvent | ControlEvent;

/** The content of Android's recording notification. */
export interface RecordingStatus {
  title: string;
  text: string;
  isPaused: boolean;
}

/** Delivers the phone's sensors as tracker events: mean-sea-level altitude, null for a missing value. */
export interface SensorSource {
  /** Call once, after the consent screen: subscribing to a sensor can open a permission prompt. */
  start(
    onEvents: (events: readonly SensorSourceEvent[]) => void,
    onError: (error: unknown) => void,
  ): void;
  stop(): void;
  /** Also called after each permission change, so that failed subscriptions are retried. */
  setSamplingMode(samplingMode: SamplingMode): void;
  setRecordingStatus(status: RecordingStatus): void;
  /** Requests an occasional pressure sample even when the sampling mode allows suspension. */
  setRestingPressureSampling(isEnabled: boolean): void;
}
