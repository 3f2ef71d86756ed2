import { fireEvent, screen } from '@testing-library/react-native';

import { CHART_SIZE, dragOnChart, getLinePath, layOutChart } from '../../../test/elevationChart';
import { parseSharedGpx } from '../../../test/parseSharedGpx';
import { pressButton, renderApp, typeText } from '../../../test/renderApp';
import { repeatStep, storeEarlierTracks, storeTrack } from '../../../test/storeTrack';
import { startTestPhone, type TestPhone } from '../../../test/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await startTestPhone();
});

async function performAction(label: string | RegExp, actionName: string) {
  await fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** 09:00 to 09:20: 1 km up to 968 m. 09:40 to 09:50: 600 m on level ground. */
async function openDayWithTwoWalks() {
  const { id } = storeTrack(phone, '2026-06-13', [
    ...repeatStep(20, { northM: 50, climbM: 5 }),
    { eastM: 9000, durationMin: 20, segmentStartReason: 'vehicle' },
    ...repeatStep(10, { northM: 60 }),
  ]);
  await renderApp(phone, `/footprint/${id}`);
  await layOutChart();
}

async function startPhoneAt(isoTime: string, timeZone: string) {
  phone = await startTestPhone({ start: { t: Date.parse(isoTime) } });
  await relaunchIn(timeZone);
}

async function relaunchIn(timeZone: string) {
  phone.platform.clock.timeZone = timeZone;
  await phone.launchApp();
}

describe('History', () => {
  it('shows 24 m up and 4 m down for the profile 0, 10, 6, 20 after a relaunch', async () => {
    for (const climbM of [0, 10, -4, 14]) {
      phone.simulateLegs({ type: 'walk', distanceM: 60, climbM }, { type: 'walk', distanceM: 60 });
    }
    await phone.launchApp();
    await renderApp(phone, '/history');

    await pressButton(/Ascent: 24 m/);

    expect(screen.getByLabelText('Ascent: 24 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Descent: 4 m')).toBeOnTheScreen();
  });

  it('shows a walk in Tokyo with its own date and times in Los Angeles', async () => {
    await startPhoneAt('2026-06-15T08:00+09:00', 'Asia/Tokyo');
    phone.simulateLegs({ type: 'walk', distanceM: 350, speedMps: 1 });
    await relaunchIn('America/Los_Angeles');

    await renderApp(phone, '/history');

    const name = /^Mon, Jun 15, 2026, 8:00\sAM – 8:05\sAM.*Duration: 5 min/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows the real duration of a walk across a daylight-saving change', async () => {
    await startPhoneAt('2026-10-25T02:57+02:00', 'Europe/Vienna');
    phone.simulateLegs({ type: 'walk', distanceM: 350, speedMps: 1 });

    await renderApp(phone, '/history');

    const name = /2:57\sAM – 3:02\sAM.*Duration: 5 min/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('keeps a footprint when its deletion is cancelled', async () => {
    storeEarlierTracks(phone, 1);
    await renderApp(phone, '/history');

    await performAction(/^Sun, Jun 14/, 'Delete');
    await pressButton('Cancel');

    expect(phone.readFootprints()).toHaveLength(1);
  });

  it('warns when the disk is full during an export', async () => {
    storeEarlierTracks(phone, 1);
    await renderApp(phone, '/history');
    phone.setDiskFull(true);

    await performAction(/^Sun, Jun 14/, 'Export GPX');

    expect(screen.getByText(/Could not export. Your phone is out of storage/)).toBeOnTheScreen();
  });

  it('adds up the selected days and exports them as one file', async () => {
    storeEarlierTracks(phone, 3);
    await renderApp(phone, '/history');

    await pressButton('Select days');
    await fireEvent.press(screen.getByRole('checkbox', { name: /Jun 14/ }));
    await fireEvent.press(screen.getByRole('checkbox', { name: /Jun 12/ }));
    await pressButton('Export');
    await pressButton('Export GPX');

    expect(screen.getByLabelText(/^2 days, Distance: 200 m/)).toBeOnTheScreen();
    expect(parseSharedGpx(phone)).toHaveLength(2);
  });

  it('finds a footprint by the name given on its detail screen', async () => {
    storeEarlierTracks(phone, 2);
    await renderApp(phone, '/history');
    await pressButton(/^Sat, Jun 13/);
    await pressButton('Rename');
    await typeText('Name', 'Höttinger Alm');
    await pressButton('Save');
    await pressButton('Back');

    await pressButton('Search');
    await typeText('Search by name', 'hott');

    expect(screen.getByRole('button', { name: /Distance/ })).toHaveTextContent(/Höttinger Alm/);
  });
});

describe('Charts', () => {
  it('shows the time, altitude and floor under the scrub', async () => {
    phone.simulateLegs(
      { type: 'walk', distanceM: 60, speedMps: 1 },
      { type: 'walk', distanceM: 70, speedMps: 1, gpsCondition: 'indoors' },
      { type: 'stairs', climbM: 3, gpsCondition: 'indoors' },
      { type: 'walk', distanceM: 30, gpsCondition: 'indoors' },
    );
    await renderApp(phone, '/charts');
    await layOutChart();

    await dragOnChart(0, CHART_SIZE.width);

    expect(screen.getByText('9:02 AM · Floor +1').parent).toHaveTextContent(/^871 m/);
  });

  it('rebuilds no path during a scrub', async () => {
    await openDayWithTwoWalks();
    const expectedPath = getLinePath();

    await dragOnChart(100, 0);

    expect(screen.getByText('9:00 AM')).toBeOnTheScreen();
    expect(getLinePath()).toBe(expectedPath);
  });

  it('offers the earlier footprints when today has none', async () => {
    storeEarlierTracks(phone, 1);
    await renderApp(phone, '/charts?date=2026-06-15');
    expect(screen.getByText('No footprint today yet')).toBeOnTheScreen();

    await fireEvent.press(screen.getByRole('radio', { name: /Jun 14/ }));

    expect(screen.getByLabelText(/^Elevation chart from 9:00\sAM to 9:01\sAM/)).toBeOnTheScreen();
  });
});

describe('Footprint detail', () => {
  it('marks the scrubbed point on the map', async () => {
    await openDayWithTwoWalks();
    await fireEvent(screen.getByLabelText('Map of the track'), 'layout', {
      nativeEvent: { layout: CHART_SIZE },
    });
    expect(screen.queryByLabelText('Selected point')).toBeNull();

    await performAction('Position on the chart', 'decrement');

    expect(screen.getByLabelText('Selected point')).toBeOnTheScreen();
  });

  it('exports one walk without its first and last 200 m', async () => {
    await openDayWithTwoWalks();

    await pressButton('Export walk 2');
    await fireEvent.press(screen.getByRole('switch', { name: /first and last 200 m/ }));
    await pressButton('Export GPX');

    const times = parseSharedGpx(phone)[0].times.map((time) => time.slice(11, 16));
    expect(times).toEqual(['07:44', '07:45', '07:46']);
  });

  it('exports a time range that is set by dragging or by a screen reader', async () => {
    await openDayWithTwoWalks();
    await pressButton('Export a part');
    await layOutChart();

    await dragOnChart(CHART_SIZE.width, 27);
    await performAction('Start time', 'increment');
    await pressButton('Export GPX');

    const times = parseSharedGpx(phone)[0].times.map((time) => time.slice(11, 16));
    expect(times).toEqual(['07:02', '07:03', '07:04']);
  });

  it('shows the totals of the remaining walk after one is deleted', async () => {
    await openDayWithTwoWalks();

    await pressButton('Delete walk 1');
    await pressButton('Delete walk');

    expect(screen.getByLabelText('Distance: 600 m')).toBeOnTheScreen();
  });
});
