import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import type { Units } from '../../../storage/Settings';
import { METERS_PER_FOOT } from '../../../ui/UnitFormatter';
import type { TileId } from '../tiles/TileRange';
import { readElevationGrid, type ElevationGrid, type ElevationImageLoader } from './ElevationGrid';
import { encodeVectorTile, TILE_EXTENT, type ContourLayer } from './encodeVectorTile';
import { simplifyLine } from './simplifyLine';
import { traceContours } from './traceContours';

/** Contour intervals by tile zoom, in meters or feet. */
const CONTOUR_INTERVALS: Record<Units, Record<number, number>> = {
  metric: { 11: 100, 12: 50, 13: 20 },
  imperial: { 11: 400, 12: 200, 13: 50 },
};
const LEVELS_PER_INDEX_CONTOUR = 5;
/** In square grid cells. */
const SIMPLIFICATION_MAX_AREA = 0.3;

export function getContourLayerName(units: Units, type: 'index' | 'intermediate'): string {
  return `${units}_${type}`;
}

/** Generates a vector tile with contours in both units, so that a change of units works offline. */
export function* generateContourTile(
  tile: TileId,
  loadImage: ElevationImageLoader,
): InterruptibleTask<Uint8Array> {
  const grid = yield* readElevationGrid(tile, loadImage);
  if (!grid) return new Uint8Array();
  const metricLayers = yield* generateLayers(grid, tile.z, 'metric');
  const imperialLayers = yield* generateLayers(grid, tile.z, 'imperial');
  return yield* encodeVectorTile([...metricLayers, ...imperialLayers]);
}

function* generateLayers(
  grid: ElevationGrid,
  z: number,
  units: Units,
): InterruptibleTask<ContourLayer[]> {
  const interval = CONTOUR_INTERVALS[units][z];
  if (!interval) throw new RangeError(`No contour interval is defined for z ${z}`);
  const intervalM = units === 'metric' ? interval : interval * METERS_PER_FOOT;
  const scale = TILE_EXTENT / (grid.size - 1);
  const indexLines = new Map<number, number[][]>();
  const intermediateLines = new Map<number, number[][]>();

  for (const { level, coordinates } of yield* traceContours(grid, intervalM)) {
    const linesByElevation =
      level % LEVELS_PER_INDEX_CONTOUR === 0 ? indexLines : intermediateLines;
    const lines = linesByElevation.get(level * interval) ?? [];
    const simplified = simplifyLine(coordinates, SIMPLIFICATION_MAX_AREA);
    lines.push(simplified.map((coordinate) => Math.round(coordinate * scale)));
    linesByElevation.set(level * interval, lines);
    yield;
  }
  return [
    { name: getContourLayerName(units, 'index'), linesByElevation: indexLines },
    { name: getContourLayerName(units, 'intermediate'), linesByElevation: intermediateLines },
  ];
}
