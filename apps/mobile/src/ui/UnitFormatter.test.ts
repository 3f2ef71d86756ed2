import { UnitFormatter } from './UnitFormatter';

const metric = new UnitFormatter('metric', 'en-US');
const imperial = new UnitFormatter('imperial', 'en-US');

it('formats 2,000 m as 6,562 ft', () => {
  expect(imperial.formatAltitude(2000)).toBe('6,562 ft');
});

it('formats 1 m/s as 2.2 mph', () => {
  expect(imperial.formatSpeed(1)).toBe('2.2 mph');
});

it('formats an unknown value as a dash', () => {
  expect(metric.formatAltitude(null)).toBe('–');
});

it('never formats a negative zero', () => {
  expect(metric.formatAltitude(-0.2)).toBe('0 m');
});

it.each([
  [850, '850 m'],
  [999.7, '1.00 km'],
  [15_582, '15.6 km'],
  [1_250_000, '1,250 km'],
])('formats a distance of %d m as %s', (distanceM, expectedText) => {
  expect(metric.formatDistance(distanceM)).toBe(expectedText);
});

it('carries rounded seconds of a pace into the minutes', () => {
  expect(metric.formatPace(1000, 899_700)).toBe('15:00 /km');
});

it("uses the locale's separators", () => {
  expect(new UnitFormatter('metric', 'de-DE').formatAltitude(1609.5, 1)).toBe('1.609,5 m');
});
