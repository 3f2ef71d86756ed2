import {
  computeBearingDeg,
  computeDistanceM,
  convertPressureToAltitudeM,
  normalizeLongitude,
} from '../src';
import { expectNear } from './expectNear';

it('measures 64 m across longitude 180', () => {
  expect(
    computeDistanceM({ lat: -16.8, lon: 179.9997 }, { lat: -16.8, lon: -179.9997 }),
  ).toBeCloseTo(64, 0);
});

it('gives a bearing of 270° to the west', () => {
  expect(computeBearingDeg({ lat: 0, lon: 10 }, { lat: 0, lon: 9 })).toBeCloseTo(270);
});

it.each([
  [11.3998, 11.3998],
  [180, -180],
  [190, -170],
  [-190, 170],
])('normalizes longitude %d to %d', (lon, expectedLon) => {
  expect(normalizeLongitude(lon)).toBe(expectedLon);
});

it.each([
  [1013.25, 0],
  [795, 2000],
  [540.2, 5000],
])('converts %d hPa to %d m', (pressureHPa, expectedAltM) => {
  expectNear(convertPressureToAltitudeM(pressureHPa), expectedAltM, 1);
});
