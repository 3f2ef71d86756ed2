import { UnitFormatter } from '../../../ui/UnitFormatter';
import { createTimeProfile } from '../geometry/createTimeProfile';
import { createAltitudeTicks } from './createAltitudeTicks';
import { createDistanceTicks } from './createDistanceTicks';
import { createTimeTicks } from './createTimeTicks';

const METRIC = new UnitFormatter('metric', 'en-US');
const IMPERIAL = new UnitFormatter('imperial', 'en-US');

function listAltitudeLabels(minAltM: number, maxAltM: number, formatter = METRIC) {
  const bounds = { minX: 0, maxX: 1, minAltM, maxAltM };
  return createAltitudeTicks(bounds, formatter).map(({ label }) => label);
}

function listTimeLabels(utcTimes: string[], minStepMin: number, utcOffsetMin: number) {
  const samples = createTimeProfile(
    utcTimes.map((time) => ({
      t: Date.parse(`2026-06-15T${time}Z`),
      altM: 0,
      segmentIndex: 0,
      mode: 'outdoor',
    })),
  );
  const ticks = createTimeTicks(samples, minStepMin * 60_000, utcOffsetMin, 'de-DE');
  return ticks.map(({ label }) => label);
}

describe('altitude ticks', () => {
  it('are round numbers of feet in imperial units', () => {
    expect(listAltitudeLabels(1000, 1800, IMPERIAL)).toEqual([
      '3,000 ft',
      '4,000 ft',
      '5,000 ft',
      '6,000 ft',
    ]);
  });

  it('enclose a day below sea level', () => {
    expect(listAltitudeLabels(-86, -60)).toEqual(['-90 m', '-80 m', '-70 m', '-60 m']);
  });

  it('do not magnify a flat walk', () => {
    expect(listAltitudeLabels(868, 868.4)).toEqual(['860 m', '865 m', '870 m', '875 m']);
  });
});

describe('time ticks', () => {
  it('fall on whole hours of a zone that is offset by 5:45', () => {
    expect(listTimeLabels(['04:00', '07:00'], 45, 345)).toEqual([
      '09:45',
      '10:00',
      '11:00',
      '12:00',
    ]);
  });

  it('label the start of a track that contains no whole minute', () => {
    expect(listTimeLabels(['10:00:05', '10:00:50'], 0.2, 0)).toEqual(['10:00']);
  });

  it('show the recorded time after the clock stepped back', () => {
    const labels = listTimeLabels(['10:00', '10:10', '10:08', '11:00'], 45, 0);

    expect(labels).toEqual(['10:00', '10:58']);
  });
});

describe('distance ticks', () => {
  it('have as many decimals as their step', () => {
    const labels = createDistanceTicks(1200, 350, METRIC).map(({ label }) => label);

    expect(labels).toEqual(['0.0 km', '0.5 km', '1.0 km']);
  });

  it('label the start of a route without length', () => {
    expect(createDistanceTicks(0, 0.3, METRIC)).toHaveLength(1);
  });
});
