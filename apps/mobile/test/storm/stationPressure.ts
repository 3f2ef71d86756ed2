import { readRecording } from '@hiking/simulator/node';
import type { PressureEvent } from '@hiking/tracker';

import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import type { AppServices } from '../../src/AppServices';

const WINDOW_MS = 3 * 3_600_000;
const STORM_FALL_HPA = 4;
const COMPARISON_INTERVAL_MIN = 30;

interface RunningApp {
  platform: Pick<FakePlatform, 'notifier' | 'sensorSource'>;
  services: AppServices;
}

/** A weather station records one value per minute. */
export function readStationPressure(filePath: string): PressureEvent[] {
  return readRecording(filePath).filter((event) => event.type === 'pressure');
}

/**
 * The reference, from the unfiltered values. An episode is a run of values that are 4 hPa or more
 * below one of the previous 3 h. It ends after 3 h without such a value.
 */
export function analyzeStationPressure(events: readonly PressureEvent[]) {
  let largestFallHPa = 0;
  let episodeCount = 0;
  let lastStormT = -Infinity;
  events.forEach(({ t, pressureHPa }, endIndex) => {
    for (let index = endIndex; index >= 0 && events[index]!.t >= t - WINDOW_MS; index--) {
      const fallHPa = events[index]!.pressureHPa - pressureHPa;
      largestFallHPa = Math.max(largestFallHPa, fallHPa);
      if (fallHPa < STORM_FALL_HPA) continue;
      if (t - lastStormT >= WINDOW_MS) episodeCount += 1;
      lastStormT = t;
    }
  });
  return { largestFallHPa, episodeCount };
}

/** Delivers one value per `intervalMin`, and compares each trend with the station's own change. */
export function replayStationPressure(
  { platform, services }: RunningApp,
  events: readonly PressureEvent[],
  intervalMin: number,
) {
  services.settings.updateSettings({ isStormAlertEnabled: true });
  const errorsHPa: number[] = [];
  for (let index = 0; index < events.length; index += intervalMin) {
    const event = events[index]!;
    platform.sensorSource.emitEvents([event]);
    const { trend } = services.stormAlert;
    if (trend && index % COMPARISON_INTERVAL_MIN === 0) {
      const start = events.find(({ t }) => t >= event.t - trend.durationMs)!;
      errorsHPa.push(Math.abs(trend.changeHPa - (event.pressureHPa - start.pressureHPa)));
    }
  }
  return {
    alertCount: platform.notifier.shownNotifications.length,
    meanErrorHPa: errorsHPa.reduce((sum, errorHPa) => sum + errorHPa) / errorsHPa.length,
  };
}
