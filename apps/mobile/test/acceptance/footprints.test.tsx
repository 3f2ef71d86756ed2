import { act, screen, within } from '@testing-library/react-native';

import { layOutChart, readDrawnLine } from '../elevationChart';
import { parseSharedGpx } from '../parseSharedGpx';
import { openTab, pressButton, renderApp } from '../renderApp';
import { storeEarlierTracks } from '../storeTrack';
import { startTestPhone, type TestPhone } from '../TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await startTestPhone();
});

async function openTodaysFootprint() {
  await renderApp(phone);
  await openTab('History');
  await pressButton(/^Today/);
}

it('check 5: one floor climbed indoors reads +1, and the chart shows a step', async () => {
  phone.simulateLegs({ type: 'walk', distanceM: 120 });
  await renderApp(phone);

  await act(() =>
    phone.simulateLegs({ type: 'walk', distanceM: 65, speedMps: 1, gpsCondition: 'indoors' }),
  );
  expect(screen.getByText('Indoor')).toBeOnTheScreen();

  await act(() =>
    phone.simulateLegs(
      { type: 'stairs', climbM: 3, gpsCondition: 'indoors' },
      { type: 'walk', distanceM: 30, gpsCondition: 'indoors' },
    ),
  );
  expect(screen.getByLabelText('Floor: +1')).toBeOnTheScreen();

  await pressButton(/^Altitude/);
  await layOutChart();
  const [entrance, corner, top] = readDrawnLine().slice(-3);
  expect([entrance.verb, corner.verb, top.verb]).toEqual(['Cubic', 'Line', 'Line']);
  expect(corner).toMatchObject({ x: top.x, y: entrance.y });
  expect(top.x - entrance.x).toBeGreaterThan(20);
  expect(entrance.y - top.y).toBeGreaterThan(20);
});

it('check 6: a 15 min gap gives two line pieces and two trkseg elements', async () => {
  phone.simulateLegs(
    { type: 'walk', distanceM: 160, climbM: 8 },
    { type: 'rest', durationS: 15 * 60, isSilent: true },
    { type: 'walk', distanceM: 160, climbM: 8 },
  );

  await openTodaysFootprint();
  await layOutChart();
  await pressButton('Export GPX');

  const line = readDrawnLine();
  const secondPieceIndex = line.findLastIndex(({ verb }) => verb === 'Move');
  expect(line.filter(({ verb }) => verb === 'Move')).toHaveLength(2);
  expect(line[secondPieceIndex].x - line[secondPieceIndex - 1].x).toBeGreaterThan(200);
  expect(parseSharedGpx(phone)[0].segments).toHaveLength(2);
});

it('check 7: an independent parser reads every point of the exported file', async () => {
  phone.simulateLegs({ type: 'walk', distanceM: 400, climbM: 40, bearingDeg: 45 });

  await openTodaysFootprint();
  await pressButton('Export GPX');

  const [{ points }] = phone.readFootprints();
  const expectedSegment = points.map(({ lon, lat, altM }) => [
    expect.closeTo(lon, 6),
    expect.closeTo(lat, 6),
    expect.closeTo(altM, 1),
  ]);
  expect(phone.readSharedFile().name).toBe('footprint-2026-06-15.gpx');
  expect(parseSharedGpx(phone)).toMatchObject([
    { segments: [expectedSegment], times: points.map(({ t }) => new Date(t).toISOString()) },
  ]);
});

it('check 8: with 25 footprints, the chart picker offers exactly the 20 newest', async () => {
  storeEarlierTracks(phone, 25);

  await renderApp(phone, '/history');
  await pressButton('Charts');

  const options = within(screen.getByLabelText('Footprint')).getAllByRole('radio');
  expect(options).toHaveLength(20);
  expect(options[0]).toHaveAccessibleName(/Jun 14/);
  expect(options[19]).toHaveAccessibleName(/May 26/);
});

it('check 12: deleting the only footprint shows the empty state', async () => {
  phone.simulateLegs({ type: 'walk', distanceM: 60 });

  await openTodaysFootprint();
  await pressButton('Delete');
  await pressButton('Delete footprint');

  expect(screen.getByText('No footprints yet — just start moving.')).toBeOnTheScreen();
  expect(phone.database.getAllSync('SELECT * FROM trackPoints', [])).toEqual([]);
});
