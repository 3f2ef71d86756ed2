import {
  computePressureTrend,
  computeRateHPaPerHour,
  MS_PER_HOUR,
  selectRecentIntervals,
  TREND_WINDOW_MS,
  type StationaryInterval,
} from './computePressureTrend';

/** Marine forecasts call a fall of 3.6 hPa or more in three hours "falling quickly". */
const STORM_FALL_HPA = 4;
/** A faster change is a change of altitude: 8 hPa is about 70 m. */
const MAX_WEATHER_RATE_HPA_PER_HOUR = 8;
/** After a longer gap, the app was not running and may have missed movement. */
const MAX_SAMPLE_GAP_MS = MS_PER_HOUR;

interface PressureSample {
  t: number;
  pressureHPa: number;
}

export interface StormWarning {
  /** The time of the latest sample that showed the fall. */
  detectedAt: number;
  fallHPa: number;
  durationMs: number;
}

/** Stored after every change, because Android can end the process between two samples. */
export interface StormAlertState {
  readonly lastSample: PressureSample | null;
  readonly hasMovedSinceSample: boolean;
  /** The last motion activity was a movement. Activity events arrive only on a change. */
  readonly isActivityMoving: boolean;
  readonly intervals: readonly StationaryInterval[];
  readonly warning: StormWarning | null;
}

export const INITIAL_STORM_ALERT_STATE: StormAlertState = {
  lastSample: null,
  hasMovedSinceSample: false,
  isActivityMoving: false,
  intervals: [],
  warning: null,
};

/** A warning outlasts its cause, so that it stays visible on the descent and does not repeat. */
export function getActiveWarning({ warning }: StormAlertState, nowMs: number): StormWarning | null {
  return warning && Math.abs(nowMs - warning.detectedAt) < TREND_WINDOW_MS ? warning : null;
}

function createInterval(state: StormAlertState, sample: PressureSample): StationaryInterval | null {
  if (!state.lastSample || state.hasMovedSinceSample) return null;
  const interval = {
    startT: state.lastSample.t,
    durationMs: sample.t - state.lastSample.t,
    changeHPa: sample.pressureHPa - state.lastSample.pressureHPa,
  };
  const isWeather = Math.abs(computeRateHPaPerHour([interval])) <= MAX_WEATHER_RATE_HPA_PER_HOUR;
  return isWeather && interval.durationMs <= MAX_SAMPLE_GAP_MS ? interval : null;
}

export function addPressureSample(state: StormAlertState, sample: PressureSample): StormAlertState {
  const interval = createInterval(state, sample);
  const intervals = selectRecentIntervals(
    interval ? [...state.intervals, interval] : state.intervals,
    sample.t,
  );
  const trend = computePressureTrend(intervals, sample.t);
  const warning =
    trend && trend.changeHPa <= -STORM_FALL_HPA
      ? { detectedAt: sample.t, fallHPa: -trend.changeHPa, durationMs: trend.durationMs }
      : getActiveWarning(state, sample.t);
  return { ...state, lastSample: sample, hasMovedSinceSample: false, intervals, warning };
}
