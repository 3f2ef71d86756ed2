import { INITIAL_ROUTE_STATUS, updateRouteStatus } from './updateRouteStatus';

/** One fix per second at `offsetM` from the route. */
const createFixes = (offsetM, { durationS = 30, hAccM = 5 } = {}) =>
  Array(durationS).fill({ offsetM, hAccM });

function getFinalPhase(...fixGroups) {
  return fixGroups
    .flat()
    .reduce(
      (status, { offsetM, hAccM }, index) =>
        updateRouteStatus(status, offsetM, { t: index * 1000, hAccM }),
      INITIAL_ROUTE_STATUS,
    ).phase;
}

it('is not off route before the route is first reached', () => {
  expect(getFinalPhase(createFixes(500))).toBe('approaching');
});

it('does not count an inaccurate fix as reaching the route', () => {
  expect(getFinalPhase(createFixes(0, { hAccM: 90 }), createFixes(90))).toBe('approaching');
});

it('is off route at 60 m with accurate fixes', () => {
  expect(getFinalPhase(createFixes(0), createFixes(60))).toBe('offRoute');
});

it('stays on route at 54 m with an accuracy of 5 m', () => {
  expect(getFinalPhase(createFixes(0), createFixes(54))).toBe('onRoute');
});

it('is off route without delay after a gradual departure', () => {
  const firstFixBeyondLimit = createFixes(56, { durationS: 1 });

  expect(getFinalPhase(createFixes(0), createFixes(50), firstFixBeyondLimit)).toBe('offRoute');
});

it('is on route at 100 m with an accuracy of 65 m', () => {
  expect(getFinalPhase(createFixes(0), createFixes(100, { hAccM: 65 }))).toBe('onRoute');
});

it('ignores repeated short bursts of displaced fixes', () => {
  const burst = createFixes(200, { durationS: 5 });

  expect(getFinalPhase(createFixes(0), burst, createFixes(0), burst)).toBe('onRoute');
});

it('stays off route at 40 m', () => {
  expect(getFinalPhase(createFixes(0), createFixes(60), createFixes(40))).toBe('offRoute');
});

it('rejoins the route at 20 m', () => {
  expect(getFinalPhase(createFixes(0), createFixes(60), createFixes(20))).toBe('onRoute');
});
