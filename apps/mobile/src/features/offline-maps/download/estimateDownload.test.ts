import { padBounds } from '../regionGeometry';
import { estimateDownload, RESERVED_STORAGE_BYTES } from './estimateDownload';

const AVAILABLE_BYTES = 8e9;

function createSquare(sideKm: number, lon = 11.4) {
  return padBounds({ west: lon, south: 47.3, east: lon, north: 47.3 }, sideKm * 500);
}

it.each([
  [55, 'allowed'],
  [65, 'tooLarge'],
  [50_000, 'tooLarge'],
])('rates a square of %i km in the Alps as %s', (sideKm, expectedResult) => {
  expect(estimateDownload(createSquare(sideKm), [], AVAILABLE_BYTES).result).toBe(expectedResult);
});

it('allows a small area across the antimeridian', () => {
  expect(estimateDownload(createSquare(20, 179.99), [], AVAILABLE_BYTES).result).toBe('allowed');
});

it('counts nothing for an area inside a stored region', () => {
  const estimate = estimateDownload(createSquare(10), [createSquare(20)], AVAILABLE_BYTES);

  expect(estimate).toEqual({ result: 'allowed', sizeBytes: 0 });
});

it('refuses a download that would use the storage reserved for recording', () => {
  const estimate = estimateDownload(createSquare(10), [], RESERVED_STORAGE_BYTES + 1e6);

  expect(estimate.result).toBe('insufficientStorage');
});
