import { insertTicks } from '@hiking/simulator';
import { listExternalRecordings, readRecording } from '@hiking/simulator/node';

import { computeDistanceM } from '../src';
import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';

function readEvents(name) {
  return [...insertTicks(readRecording(listExternalRecordings(name)[0]))];
}

describe('the hike to Coney Lake', () => {
  const [footprint] = replayEvents(readEvents('suunto-colorado-coney-lake')).footprints;

  it("has a peak within 15 m of the watch's", () => {
    expectNear(footprint.peakM, 3279, 15);
  });

  it("has a distance within 6 % of the watch's", () => {
    expectNear(footprint.distanceM, 15_582, 0.06 * 15_582);
  });
});

describe('an iPhone at rest that reports walking', () => {
  const events = readEvents('stationary-iphone-zurich');
  const { totals } = replayEvents([
    { type: 'activity', t: events[0].t, activity: 'walking', confidence: 'high' },
    ...events,
  ]);

  it('records under 3 m of ascent', () => {
    expect(totals.ascentM).toBeLessThan(3);
  });

  it('records under 50 m of distance', () => {
    expect(totals.distanceM).toBeLessThan(50);
  });
});

it.each(['memsnav-drive-iphone-12-mini', 'memsnav-drive-iphone-13-mini'])(
  'records under 3 %% of the distance of %s',
  (name) => {
    const events = readEvents(name);
    const fixes = events.filter((event) => event.type === 'location');
    const drivenM = fixes
      .slice(1)
      .reduce((sumM, fix, index) => sumM + computeDistanceM(fixes[index], fix), 0);

    expect(replayEvents(events).totals.distanceM).toBeLessThan(0.03 * drivenM);
  },
);

it.each(['weather-arm-alabama', 'weather-arm-colorado', 'weather-arm-oklahoma', 'weather-metpy'])(
  'does not mistake the pressure changes of %s for motion',
  (name) => {
    expect(replayEvents(readEvents(name)).transitions).toEqual([]);
  },
);
