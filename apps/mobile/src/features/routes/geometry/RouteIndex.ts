import { normalizeLongitude, type Position } from '@hiking/tracker';
import { bisectLeft } from 'd3-array';
import Flatbush from 'flatbush';

import type { PackedRoute } from '../../../storage/NavigationRepository';
import type { RouteTotals } from '../../../storage/Route';
import { estimateToleranceM } from './estimateToleranceM';
import type { RouteLocation, RouteVertex } from './measureRoute';
import { type PlanarPoint, projectToPlane } from './projectToPlane';
import { createVertexColumns, unpackVertices, type VertexColumns } from './VertexColumns';

/** The tree ranks edges by their bounding boxes, so several must be measured exactly. */
const NEAREST_CANDIDATE_COUNT = 16;

/** The point of an edge that is closest to a position. */
export interface RouteProjection {
  progressM: number;
  /** The distance between the position and that point. */
  offsetM: number;
}

/**
 * Answers position and progress queries in logarithmic time. Edge `i` leads from vertex `i` to the
 * next vertex of the same segment. Construction takes constant time, because every launch repeats it.
 */
export class RouteIndex {
  readonly totals: RouteTotals;
  /** See `estimateToleranceM`. */
  readonly toleranceM: number;

  private readonly columns: VertexColumns;
  private readonly tree: Flatbush;
  private vertices: readonly RouteVertex[] | null = null;

  private readonly isEdgeIndex = (index: number): boolean =>
    this.columns.segmentIndex[index] === this.columns.segmentIndex[index + 1];

  constructor(readonly packedRoute: PackedRoute) {
    this.totals = packedRoute.totals;
    this.columns = createVertexColumns(packedRoute.vertexBuffer);
    this.tree = Flatbush.from(packedRoute.treeBuffer);
    this.toleranceM = estimateToleranceM(this.totals.distanceM, this.columns.x.length);
  }

  /** Returns the same array on every call. Only screens need it, so it is created on demand. */
  getVertices(): readonly RouteVertex[] {
    this.vertices ??= unpackVertices(this.columns);
    return this.vertices;
  }

  findNearestProjection(position: Position): RouteProjection {
    const point = projectToPlane(position, this.columns.lon[0]!);
    return this.tree
      .neighbors(point.x, point.y, NEAREST_CANDIDATE_COUNT, Infinity, this.isEdgeIndex)
      .map((edgeIndex) => this.projectOntoEdge(point, edgeIndex))
      .reduce((nearest, next) => (next.offsetM < nearest.offsetM ? next : nearest));
  }

  /**
   * Returns one projection for each time the route passes within `radiusM` of `position`, nearest
   * first. An out-and-back route has two, and switchbacks have one per leg.
   */
  findPasses(position: Position, radiusM: number): RouteProjection[] {
    const point = projectToPlane(position, this.columns.lon[0]!);
    const { x, y } = point;
    const radius = radiusM / point.metersPerUnit;
    return this.tree
      .search(x - radius, y - radius, x + radius, y + radius, this.isEdgeIndex)
      .filter((edgeIndex) => this.hasLocalMinimum(point, edgeIndex))
      .map((edgeIndex) => this.projectOntoEdge(point, edgeIndex))
      .filter(({ offsetM }) => offsetM <= radiusM)
      .sort((first, second) => first.offsetM - second.offsetM);
  }

  /** `expectedProgressM` is clamped to the route. */
  getLocationAt(expectedProgressM: number): RouteLocation {
    const { lat, lon, progressM, ascentM, descentM } = this.columns;
    const edgeIndex = bisectLeft(progressM, expectedProgressM, 1, progressM.length - 1) - 1;
    const fraction = computeFraction(
      expectedProgressM - progressM[edgeIndex]!,
      getEdgeDelta(progressM, edgeIndex),
    );
    const eastDeg = normalizeLongitude(getEdgeDelta(lon, edgeIndex));
    return {
      lat: interpolateEdge(lat, edgeIndex, fraction),
      lon: normalizeLongitude(lon[edgeIndex]! + eastDeg * fraction),
      progressM: interpolateEdge(progressM, edgeIndex, fraction),
      ascentM: interpolateEdge(ascentM, edgeIndex, fraction),
      descentM: interpolateEdge(descentM, edgeIndex, fraction),
    };
  }

  /** A pass is a local minimum of the distance. One at a vertex belongs to the earlier edge. */
  private hasLocalMinimum(point: PlanarPoint, edgeIndex: number): boolean {
    const fraction = this.findClosestFraction(point, edgeIndex);
    if (fraction === 0) return !this.isEdgeIndex(edgeIndex - 1);
    if (fraction < 1 || !this.isEdgeIndex(edgeIndex + 1)) return true;
    return this.findClosestFraction(point, edgeIndex + 1) === 0;
  }

  /** Returns where the edge is closest to `point`: 0 at its start, 1 at its end. */
  private findClosestFraction(point: PlanarPoint, edgeIndex: number): number {
    const { x, y } = this.columns;
    const edgeX = getEdgeDelta(x, edgeIndex);
    const edgeY = getEdgeDelta(y, edgeIndex);
    const dotProduct = (point.x - x[edgeIndex]!) * edgeX + (point.y - y[edgeIndex]!) * edgeY;
    return computeFraction(dotProduct, edgeX * edgeX + edgeY * edgeY);
  }

  private projectOntoEdge(point: PlanarPoint, edgeIndex: number): RouteProjection {
    const fraction = this.findClosestFraction(point, edgeIndex);
    const x = interpolateEdge(this.columns.x, edgeIndex, fraction);
    const y = interpolateEdge(this.columns.y, edgeIndex, fraction);
    return {
      progressM: interpolateEdge(this.columns.progressM, edgeIndex, fraction),
      offsetM: Math.hypot(point.x - x, point.y - y) * point.metersPerUnit,
    };
  }
}

/** Returns `part / whole`, clamped to [0, 1]. */
function computeFraction(part: number, whole: number): number {
  if (part <= 0) return 0;
  return part < whole ? part / whole : 1;
}

function getEdgeDelta(column: Float64Array, edgeIndex: number): number {
  return column[edgeIndex + 1]! - column[edgeIndex]!;
}

function interpolateEdge(column: Float64Array, edgeIndex: number, fraction: number): number {
  return column[edgeIndex]! + getEdgeDelta(column, edgeIndex) * fraction;
}
