import { listExternalRecordings, readRecording } from '@hiking/simulator/node';
import path from 'node:path';

import { startTestPhone } from '../../../../test/TestPhone';

const WINDOW_MS = 3 * 3_600_000;

/** The reference: the largest difference between two station values at most 3 h apart. */
function computeLargestFallHPa(events) {
  let largestFallHPa = 0;
  events.forEach((start, startIndex) => {
    for (let index = startIndex; events[index]?.t <= start.t + WINDOW_MS; index += 1) {
      largestFallHPa = Math.max(largestFallHPa, start.pressureHPa - events[index].pressureHPa);
    }
  });
  return largestFallHPa;
}

/** Returns the number of alerts, and the error of each trend against the station's own change. */
async function replayPressure(events, intervalMin) {
  const phone = await startTestPhone({ start: { t: events[0].t } });
  const { settings, stormAlert } = phone.services;
  settings.updateSettings({ isStormAlertEnabled: true });
  const errorsHPa = [];
  for (let index = 0; index < events.length; index += intervalMin) {
    const event = events[index];
    phone.platform.sensorSource.emitEvents([event]);
    const { trend } = stormAlert;
    if (trend && index % 30 === 0) {
      const start = events.find(({ t }) => t >= event.t - trend.durationMs);
      errorsHPa.push(Math.abs(trend.changeHPa - (event.pressureHPa - start.pressureHPa)));
    }
  }
  return { alertCount: phone.platform.notifier.shownNotifications.length, errorsHPa };
}

const CASES = listExternalRecordings('weather-').flatMap((filePath) =>
  [1, 15, 30].map((intervalMin) => [path.basename(filePath), intervalMin, filePath]),
);

describe.each(CASES)('%s sampled every %d min', (_, intervalMin, filePath) => {
  const events = readRecording(filePath);

  it('raises an alert if and only if the station fell by more than 4 hPa in 3 h', async () => {
    const { alertCount } = await replayPressure(events, intervalMin);

    expect(alertCount > 0).toBe(computeLargestFallHPa(events) > 4);
  });

  it('follows the change at the station with a mean error under 0.5 hPa', async () => {
    const { errorsHPa } = await replayPressure(events, intervalMin);

    expect(errorsHPa.reduce((sum, errorHPa) => sum + errorHPa) / errorsHPa.length).toBeLessThan(
      0.5,
    );
  });
});
