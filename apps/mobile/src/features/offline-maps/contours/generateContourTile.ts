import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';

import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import type { Units } from '../../../storage/Settings';
import { METERS_PER_FOOT } from '../../../ui/UnitFormatter';
import type { TileId } from '../tiles/TileRange';
import { readElevationGrid, type ElevationGrid, type ElevationImageLoader } from './ElevationGrid';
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
/** Width and height of a tile in its own coordinates. */
const TILE_EXTENT = 4096;
/** A geometry type of the Mapbox Vector Tile specification. */
const LINE_STRING_TYPE = 2;

/** The only property of a contour feature: its elevation in the units of its layer. */
export const ELEVATION_PROPERTY = 'ele';

type LayersByName = Record<string, { features: Feature[] }>;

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
  return fromGeojsonVt({ ...metricLayers, ...imperialLayers }, { version: 2, extent: TILE_EXTENT });
}

function* generateLayers(
  grid: ElevationGrid,
  z: number,
  units: Units,
): InterruptibleTask<LayersByName> {
  const interval = CONTOUR_INTERVALS[units][z];
  if (!interval) throw new RangeError(`No contour interval is defined for z ${z}`);
  const intervalM = units === 'metric' ? interval : interval * METERS_PER_FOOT;
  const scale = TILE_EXTENT / (grid.size - 1);

  const linesByLevel = new Map<number, [x: number, y: number][][]>();
  for (const { level, coordinates } of yield* traceContours(grid, intervalM)) {
    const points = simplifyLine(coordinates, SIMPLIFICATION_MAX_AREA);
    const lines = linesByLevel.get(level) ?? [];
    lines.push(points.map((point) => [Math.round(point[0] * scale), Math.round(point[1] * scale)]));
    linesByLevel.set(level, lines);
    yield;
  }

  const layers: LayersByName = {};
  for (const [level, geometry] of linesByLevel) {
    const type = level % LEVELS_PER_INDEX_CONTOUR === 0 ? 'index' : 'intermediate';
    const layer = (layers[getContourLayerName(units, type)] ??= { features: [] });
    const tags = { [ELEVATION_PROPERTY]: level * interval };
    layer.features.push({ type: LINE_STRING_TYPE, geometry, tags });
  }
  return layers;
}
