import { listExternalTracks, readExternalTrack } from '../../../../dev/node/readExternalTrack';
import { simulateRouteWalk, simulateWrongTurn } from '../../../../dev/node/simulateRouteWalk';
import { indexRoute } from '../geometry/indexRoute';
import { measureRoute } from '../geometry/measureRoute';

describe.each(listExternalTracks())('a simulated walk along %s', (fileName) => {
  let index;
  let samples;

  beforeAll(() => {
    index = indexRoute(measureRoute(readExternalTrack(fileName)));
    samples = simulateRouteWalk(index, 1);
  });

  it('raises no off-route alert', () => {
    expect(samples.filter(({ raisesAlert }) => raisesAlert)).toEqual([]);
  });

  it('keeps the progress within 200 m of the distance walked', () => {
    const wrongSamples = samples.filter(
      ({ progressM, truth }) => Math.abs(progressM - truth.totals.distanceM) > 200,
    );

    expect(wrongSamples).toEqual([]);
  });

  it('alerts once, within 100 m of the route, after each wrong turn that leaves it', () => {
    const turns = [0.1, 0.3, 0.5, 0.7, 0.9]
      .map((fraction) => simulateWrongTurn(index, fraction, 1))
      .filter((turn) => turn !== null);

    expect(turns.length).toBeGreaterThan(3);
    for (const { alerts } of turns) {
      expect(alerts).toHaveLength(1);
      expect(alerts[0].distanceFromRouteM).toBeLessThan(100);
    }
  });
});
