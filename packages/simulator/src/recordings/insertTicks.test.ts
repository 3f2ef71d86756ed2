import { insertTicks } from '..';

const createEvent = (t, receivedAt?) => ({ type: 'pressure', t, receivedAt, pressureHPa: 900 });

const getTickTimes = (events) =>
  [...insertTicks(events)].filter(({ type }) => type === 'tick').map(({ t }) => t);

it('keeps the events and adds one tick per second between them', () => {
  const events = [...insertTicks([createEvent(0), createEvent(2500)])];

  expect(events.map(({ type, t }) => `${type} ${t}`)).toEqual([
    'pressure 0',
    'tick 1000',
    'tick 2000',
    'pressure 2500',
  ]);
});

it('follows receivedAt, not the measurement time', () => {
  expect(getTickTimes([createEvent(0), createEvent(900_000, 2000)])).toEqual([1000, 2000]);
});

it('continues from the new time when the clock steps back', () => {
  const events = [createEvent(60_000), createEvent(10_000), createEvent(12_000)];

  expect(getTickTimes(events)).toEqual([11_000, 12_000]);
});

it('does not fill a clock step of 1,024 weeks', () => {
  const stepMs = 1024 * 7 * 86_400_000;

  expect(getTickTimes([createEvent(0), createEvent(stepMs)])).toEqual([stepMs]);
});

it('does not step back for a late fix without receivedAt', () => {
  const events = [createEvent(60_000), { type: 'location', t: 10_000 }, createEvent(62_000)];

  expect(getTickTimes(events)).toEqual([61_000, 62_000]);
});
