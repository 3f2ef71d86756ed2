import { containsTile, countTiles, getTileRange, listTiles } from './TileRange';

const TAVEUNI = { west: 179.99, south: -16.801, east: -179.99, north: -16.8 };

it('finds the tile of a known position', () => {
  const hafelekar = { west: 11.3863, south: 47.3128, east: 11.3863, north: 47.3128 };

  expect(listTiles(getTileRange(hafelekar, 14))).toEqual([{ z: 14, x: 8710, y: 5741 }]);
});

it('lists the columns on both sides of the antimeridian', () => {
  expect(listTiles(getTileRange(TAVEUNI, 14)).map(({ x }) => x)).toEqual([16383, 0]);
});

it('lists the single tile of zoom 0 once for an area across the antimeridian', () => {
  expect(listTiles(getTileRange(TAVEUNI, 0))).toEqual([{ z: 0, x: 0, y: 0 }]);
});

it('contains only its own columns across the antimeridian', () => {
  const range = getTileRange(TAVEUNI, 14);

  const columns = [16382, 16383, 0, 1].filter((x) =>
    containsTile(range, { z: 14, x, y: range.minY }),
  );
  expect(columns).toEqual([16383, 0]);
});

it('counts each tile of the world once, poles included', () => {
  expect(countTiles(getTileRange({ west: -180, south: -90, east: 180, north: 90 }, 3))).toBe(64);
});
