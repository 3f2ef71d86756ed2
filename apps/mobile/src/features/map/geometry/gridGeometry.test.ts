import { getMetersPerPt } from '../../../platform/maps/mercator';
import { UnitFormatter } from '../../../ui/UnitFormatter';
import { buildGridLines } from './buildGridLines';
import { panCamera } from './camera';
import { projectLine } from './projectLine';
import { selectScale } from './selectScale';

const METRIC = new UnitFormatter('metric', 'en-US');
const IMPERIAL = new UnitFormatter('imperial', 'en-US');
const SIZE = { width: 390, height: 700 };
const CAMERA = { center: { lat: 47.3, lon: 11.4 }, zoom: 14, bearingDeg: 0 };

describe('selectScale', () => {
  it.each([
    [3.2, METRIC, '200 m'],
    [9.9, METRIC, '500 m'],
    [10, METRIC, '1 km'],
    [3.2, IMPERIAL, '1000 ft'],
    [40, IMPERIAL, '2 mi'],
  ])('selects a round distance at %d m per pt', (metersPerPt, units, expectedLabel) => {
    const { unitCount, unitSymbol } = selectScale(metersPerPt, units);

    expect(`${unitCount} ${unitSymbol}`).toBe(expectedLabel);
  });

  it('sizes the bar to that distance', () => {
    expect(selectScale(4, METRIC)).toEqual({ unitCount: 200, unitSymbol: 'm', widthPt: 50 });
  });
});

describe('buildGridLines', () => {
  it('spaces the lines by the width of the scale bar', () => {
    const [firstStart, , secondStart] = buildGridLines(CAMERA, SIZE, METRIC);

    const { widthPt } = selectScale(getMetersPerPt(47.3, 14), METRIC);
    expect(secondStart.x - firstStart.x).toBeCloseTo(widthPt);
  });

  it('moves the lines with the map', () => {
    const { x } = buildGridLines(CAMERA, SIZE, METRIC)[4];

    const pannedLines = buildGridLines(panCamera(CAMERA, 10, 10), SIZE, METRIC);

    expect(pannedLines.map((point) => point.x)).toContainEqual(expect.closeTo(x - 10));
  });
});

describe('projectLine', () => {
  const segment = Array.from({ length: 2000 }, (_, index) => [11 + index * 1e-4, 47]);

  it('drops vertices that are less than 1 pt apart', () => {
    // The segment is 73 pt long at this zoom.
    const { chunks } = projectLine([segment], 8);

    expect(chunks.flat().length).toBeLessThanOrEqual(75);
  });

  it('keeps the last vertex', () => {
    const { chunks } = projectLine([segment], 1);

    expect(chunks.flat().at(-1).x).toBeCloseTo((0.1999 / 360) * 1024, 6);
  });

  it('leaves no gap between the chunks of a long segment', () => {
    const { chunks } = projectLine([segment], 16);

    const edgeCount = chunks.reduce((sum, chunk) => sum + chunk.length - 1, 0);
    expect(chunks.length).toBeGreaterThan(1);
    expect(edgeCount).toBe(segment.length - 1);
  });
});
