import { autorun } from 'mobx';

import { storeEarlierTracks, storeTrack, type TrackStep } from '../../../test/storeTrack';
import { startTestPhone, type TestPhone } from '../../../test/TestPhone';
import { deleteWalk } from './detail/deleteWalk';
import type { HistoryStore } from './HistoryStore';

let phone: TestPhone;
let history: HistoryStore;

beforeEach(async () => {
  phone = await startTestPhone();
  history = phone.services.history;
});

function listDates() {
  return history.listedFootprints.map(({ date }) => date);
}

describe('the list', () => {
  it('is newest first, with a heading before each month', () => {
    for (const date of ['2025-06-01', '2026-06-13', '2026-06-01']) storeTrack(phone, date);

    const items = history.listItems.map((item) =>
      item.type === 'month' ? item.key : item.footprint.date,
    );

    expect(items).toEqual(['2026-06', '2026-06-13', '2026-06-01', '2025-06', '2025-06-01']);
  });

  it('loads one page at a time', () => {
    storeEarlierTracks(phone, 45);
    expect(listDates()).toHaveLength(40);

    history.loadNextPage();

    expect(listDates()).toHaveLength(45);
  });

  it('reads no point', () => {
    storeEarlierTracks(phone, 3);
    const query = jest.spyOn(phone.database, 'getAllSync');

    expect(history.listItems).toHaveLength(4);
    expect(history.periodTotals.summary.totals.distanceM).toBe(300);

    expect(query.mock.calls.join()).toContain('FROM footprints');
    expect(query.mock.calls.join()).not.toContain('trackPoints');
  });

  it('postpones its query until the tab is visible again', () => {
    const stopObserving = autorun(() => history.listItems);
    history.setFocused(false);
    const query = jest.spyOn(phone.services.storage.footprints, 'listFootprints');

    phone.simulateLegs({ type: 'walk', distanceM: 200 });
    history.setFocused(true);

    expect(listDates()).toEqual(['2026-06-15']);
    expect(query).toHaveBeenCalledTimes(1);
    stopObserving();
  });
});

describe('the filter', () => {
  const RIDE: TrackStep = { northM: 5000, durationMin: 8, segmentStartReason: 'vehicle' };
  const LONG_GAP: TrackStep = { durationMin: 150, segmentStartReason: 'timeGap' };
  const SHORT_GAP: TrackStep = { durationMin: 60, segmentStartReason: 'timeGap' };
  const SHORT_WALK: TrackStep = { northM: 3000, climbM: 90 };

  beforeEach(() => phone.services.settings.updateSettings({ hidesShortDays: true }));

  it.each([
    ['one short walk', [{ northM: 4900, climbM: 140 }]],
    ['four short walks', [SHORT_WALK, RIDE, SHORT_WALK, LONG_GAP, SHORT_WALK, RIDE, SHORT_WALK]],
  ])('hides a day with %s', (_, steps) => {
    storeTrack(phone, '2026-06-13', steps);

    expect(listDates()).toEqual([]);
  });

  it.each([
    ['a long walk', [{ northM: 5000 }]],
    ['a steep walk', [{ northM: 800, climbM: 150 }]],
    ['a long walk between short ones', [SHORT_WALK, RIDE, { northM: 5000 }, RIDE, SHORT_WALK]],
    ['a long walk that has a break', [SHORT_WALK, SHORT_GAP, SHORT_WALK]],
  ])('keeps a day with %s', (_, steps) => {
    storeTrack(phone, '2026-06-12', [SHORT_WALK, RIDE, SHORT_WALK]);
    storeTrack(phone, '2026-06-13', steps);
    storeTrack(phone, '2026-06-14');

    expect(listDates()).toEqual(['2026-06-13']);
  });

  it('hides a day after its long walk is deleted', () => {
    const steps = [{ northM: 5000 }, RIDE, SHORT_WALK, RIDE, SHORT_WALK];

    deleteWalk(phone.services, storeTrack(phone, '2026-06-13', steps), 0);

    expect(listDates()).toEqual([]);
  });
});

describe('search', () => {
  it.each([
    ['Höttinger Alm', 'hottinger'],
    ['Höttinger Alm', ' ALM  ho\u0308tt'],
    ['Großglockner', 'grossg'],
    ['Galdhøpiggen', 'galdhop'],
    ['Ağrı Dağı', 'agri'],
    ['Όλυμπος', 'ολυμποσ'],
    ['Эльбрус', 'эльб'],
    ['富士山', '富士'],
    ['Arthur’s Seat', "arthur's"],
    ['100% fun', '%'],
    ['a_b (c', '_b ('],
  ])('finds only "%s" for "%s"', (name, searchText) => {
    storeTrack(phone, '2026-06-11');
    storeTrack(phone, '2026-06-12', undefined, 'Seegrube');
    storeTrack(phone, '2026-06-13', undefined, name);

    history.setSearchText(searchText);

    expect(listDates()).toEqual(['2026-06-13']);
  });

  it('finds a footprint beyond the loaded page', () => {
    storeEarlierTracks(phone, 45);
    storeTrack(phone, '2016-08-01', undefined, 'Seegrube');

    history.setSearchText('see');

    expect(listDates()).toEqual(['2016-08-01']);
  });

  it('finds a day that the filter hides', () => {
    storeTrack(phone, '2026-06-13', [{ northM: 100 }], 'Seegrube');
    phone.services.settings.updateSettings({ hidesShortDays: true });

    history.setSearchText('see');

    expect(listDates()).toEqual(['2026-06-13']);
  });
});

describe('totals on Monday, 2026-06-15', () => {
  beforeEach(() => {
    storeTrack(phone, '2025-12-31', [{ northM: 8000 }]);
    storeTrack(phone, '2026-05-31', [{ northM: 4000 }]);
    storeTrack(phone, '2026-06-14', [{ northM: 2000 }]);
    storeTrack(phone, '2026-06-15', [{ northM: 1000 }]);
  });

  it.each([
    ['week', 0, 1000],
    ['week', -1, 2000],
    ['month', 0, 3000],
    ['month', -1, 4000],
    ['year', 0, 7000],
    ['year', -1, 8000],
  ] as const)('sum the %s at offset %d', (unit, periodOffset, expectedDistanceM) => {
    history.periodTotals.setUnit(unit);
    history.periodTotals.shiftPeriod(periodOffset);

    expect(history.periodTotals.summary.totals.distanceM).toBe(expectedDistanceM);
  });

  it('have one bar per month of a year', () => {
    history.periodTotals.setUnit('year');

    const distancesM = history.periodTotals.summary.bars.map(({ distanceM }) => distanceM);

    expect(distancesM).toEqual([0, 0, 0, 0, 4000, 3000, 0, 0, 0, 0, 0, 0]);
  });

  it('end at the period of the oldest footprint', () => {
    history.periodTotals.setUnit('year');
    expect(history.periodTotals.hasEarlierFootprints).toBe(true);

    history.periodTotals.shiftPeriod(-1);

    expect(history.periodTotals.hasEarlierFootprints).toBe(false);
  });
});

describe('a trip', () => {
  it('is in date order, whatever the order of selection', () => {
    for (const { id } of storeEarlierTracks(phone, 2)) history.trip.toggleFootprint(id);

    const dates = history.trip.selectedFootprints.map(({ date }) => date);

    expect(dates).toEqual(['2026-06-13', '2026-06-14']);
  });

  it('drops a deleted footprint from its totals', () => {
    const footprints = storeEarlierTracks(phone, 3);
    for (const { id } of footprints) history.trip.toggleFootprint(id);

    phone.services.tracking.deleteFootprint(footprints[0]);

    expect(history.trip.totals.distanceM).toBe(200);
  });
});
