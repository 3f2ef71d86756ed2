import { listExternalRecordings } from '@hiking/simulator/node';
import path from 'node:path';

import {
  analyzeStationPressure,
  readStationPressure,
  replayStationPressure,
} from '../../../../test/storm/stationPressure';
import { startTestPhone } from '../../../../test/TestPhone';

const CASES = listExternalRecordings('weather-').flatMap((filePath) =>
  [1, 15, 30].map((intervalMin) => [path.basename(filePath), intervalMin, filePath] as const),
);

describe.each(CASES)('%s sampled every %d min', (_, intervalMin, filePath) => {
  const events = readStationPressure(filePath);

  async function replayPressure() {
    const phone = await startTestPhone({ start: { t: events[0]!.t } });
    return replayStationPressure(phone, events, intervalMin);
  }

  it('raises an alert if and only if the station fell by 4 hPa in 3 h', async () => {
    const { alertCount } = await replayPressure();

    expect(alertCount > 0).toBe(analyzeStationPressure(events).episodeCount > 0);
  });

  it('follows the change at the station with a mean error under 0.5 hPa', async () => {
    const { meanErrorHPa } = await replayPressure();

    expect(meanErrorHPa).toBeLessThan(0.5);
  });
});
