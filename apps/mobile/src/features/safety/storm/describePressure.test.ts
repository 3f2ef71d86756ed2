import { UnitFormatter } from '../../../ui/UnitFormatter';
import { describePressureTrend } from './describePressure';

function createTrend(rateHPaPerHour) {
  return { rateHPaPerHour, durationMs: 7_200_000, changeHPa: rateHPaPerHour * 2 };
}

it.each([
  ['Pressure trend: too little data', null, 'metric'],
  ['Pressure steady', createTrend(-0.3), 'metric'],
  ['Pressure down 3.0 hPa in 2 h 00 min', createTrend(-1.5), 'metric'],
  ['Pressure up 0.09 inHg in 2 h 00 min', createTrend(1.5), 'imperial'],
])('reads "%s"', (expectedText, trend, units) => {
  expect(describePressureTrend(trend, new UnitFormatter(units, 'en-US'))).toBe(expectedText);
});
