import { VectorTile } from '@mapbox/vector-tile';
import * as fc from 'fast-check';
import { PbfReader } from 'pbf';

import {
  createTerrainImage,
  TERRAIN_IMAGE_SIZE,
  type Terrain,
} from '../../../../test/tiles/createTerrainImage';
import { runInTimeSlices } from '../../../scheduling/runInTimeSlices';
import { listRegionTiles } from '../tiles/listRegionTiles';
import type { TileId } from '../tiles/TileRange';
import type { ElevationImageLoader } from './ElevationGrid';
import { generateContourTile } from './generateContourTile';

const TILE = { z: 13, x: 4354, y: 2870 };
const CELL_COUNT = TERRAIN_IMAGE_SIZE / 2;

/** `getElevationM` takes coordinates that run from 0 to 1 across `TILE`. */
function createLoader(getElevationM: Terrain): ElevationImageLoader {
  return (tile) =>
    createTerrainImage(tile, (x, y) =>
      getElevationM(x / CELL_COUNT - TILE.x, y / CELL_COUNT - TILE.y),
    );
}

/** Reads the generated tile back with the decoder that MapLibre GL JS uses. */
async function generateLines(
  loadImage: ElevationImageLoader,
  units = 'metric',
  tile: TileId = TILE,
) {
  const { layers } = new VectorTile(
    new PbfReader(await runInTimeSlices(generateContourTile(tile, loadImage))),
  );
  return Object.values(layers)
    .filter(({ name }) => name.startsWith(units))
    .flatMap((layer) =>
      Array.from({ length: layer.length }, (_, index) => layer.feature(index)).flatMap((feature) =>
        feature.loadGeometry().map((points) => ({
          elevation: Number(feature.properties.ele),
          isIndex: layer.name.endsWith('index'),
          points: points.map(({ x, y }) => [x, y]),
        })),
      ),
    )
    .sort((a, b) => a.elevation - b.elevation);
}

const eastwardSlope = createLoader((x) => 970 + 80 * x);

it('draws a contour every 20 m where a slope reaches it', async () => {
  const lines = await generateLines(eastwardSlope);

  expect(lines.map(({ elevation, points }) => [elevation, ...points.flat()])).toEqual([
    [980, 512, 0, 512, 4096],
    [1000, 1536, 0, 1536, 4096],
    [1020, 2560, 0, 2560, 4096],
    [1040, 3584, 0, 3584, 4096],
  ]);
});

it('makes every 100 m an index contour', async () => {
  const lines = await generateLines(eastwardSlope);

  expect(lines.filter(({ isIndex }) => isIndex)).toMatchObject([{ elevation: 1000 }]);
});

it('draws a contour every 50 ft in imperial units', async () => {
  const lines = await generateLines(eastwardSlope, 'imperial');

  expect(lines.map(({ elevation }) => elevation)).toEqual([3200, 3250, 3300, 3350, 3400]);
});

it('draws contours below sea level', async () => {
  const lines = await generateLines(createLoader((x) => -86 + 30 * x));

  expect(lines.map(({ elevation }) => elevation)).toEqual([-80, -60]);
});

it('closes the contour around a summit at the true radius', async () => {
  const lines = await generateLines(
    createLoader((x, y) => 2015 - 40 * Math.hypot(x - 0.5, y - 0.5)),
  );

  const [{ points }] = lines;
  expect(points.at(-1)).toEqual(points[0]);
  for (const [x, y] of points) {
    expect(Math.abs(Math.hypot(x - 2048, y - 2048) / 4096 - 15 / 40)).toBeLessThan(0.015);
  }
});

it('draws no false cliff where the neighboring elevation tiles are absent', async () => {
  const loadPlateau = createLoader(() => 1510);

  const lines = await generateLines((tile) =>
    tile.x === 2177 && tile.y === 1435 ? loadPlateau(tile) : null,
  );

  expect(lines).toEqual([]);
});

it.each([
  ['within an elevation tile', 4354, 4355],
  ['between elevation tiles', 4355, 4356],
  ['at the antimeridian', 8191, 0],
])('continues every contour across a tile edge %s', async (_, westX, eastX) => {
  const loadHills = (tile: TileId) =>
    createTerrainImage(tile, (x, y) => 1500.3 + 90 * Math.sin(x / 2) + 120 * Math.cos(y / 3));
  const listCrossings = async (x: number, edgeX: number) =>
    (await generateLines(loadHills, 'metric', { ...TILE, x }))
      .flatMap(({ elevation, points }) =>
        [points[0], points.at(-1)!]
          .filter((point) => point[0] === edgeX)
          .map((point) => `${elevation} ${point[1]}`),
      )
      .sort();

  const westCrossings = await listCrossings(westX, 4096);

  expect(westCrossings).not.toEqual([]);
  expect(await listCrossings(eastX, 0)).toEqual(westCrossings);
});

it('reads only elevation tiles that belong to the region', async () => {
  const flatImage = createTerrainImage(TILE, () => 0);
  const degrees = (max: number) =>
    fc.integer({ min: -max * 1000, max: max * 1000 }).map((value) => value / 1000);

  await fc.assert(
    fc.asyncProperty(degrees(179), degrees(70), async (west, south) => {
      const bounds = { west, south, east: west + 0.05, north: south + 0.03 };
      const formatTile = ({ z, x, y }: TileId) => `${z}/${x}/${y}`;
      const readTiles = new Set<string>();
      const loadImage = (tile: TileId) => {
        readTiles.add(formatTile(tile));
        return flatImage;
      };

      for (const tile of listRegionTiles('contour', bounds)) {
        await runInTimeSlices(generateContourTile(tile, loadImage));
      }

      expect(listRegionTiles('elevation', bounds).map(formatTile)).toEqual(
        expect.arrayContaining([...readTiles]),
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});
