import { normalizeLongitude, type Position } from '@hiking/tracker';
import Flatbush from 'flatbush';

import type { MeasuredRoute, RouteVertex } from './measureRoute';
import { type PlanarPoint, projectPosition } from './projectPosition';

/** The tree ranks edges by their bounding boxes, so several must be measured exactly. */
const NEAREST_CANDIDATE_COUNT = 16;

/** `progressM`, `ascentM` and `descentM` are cumulative from the start of the route. */
export interface RouteLocation extends Position {
  progressM: number;
  ascentM: number;
  descentM: number;
}

/** The point of an edge that is closest to a position. */
export interface RouteProjection {
  progressM: number;
  /** The distance between the position and that point. */
  offsetM: number;
}

interface Edge {
  start: RouteVertex;
  end: RouteVertex;
}

/** Answers position and progress queries in logarithmic time. The route must have a length. */
export class RouteIndex {
  private readonly edges: Edge[];
  private readonly tree: Flatbush;
  private readonly isEdgeIndex = (itemIndex: number): boolean => itemIndex < this.edges.length;

  constructor(readonly route: MeasuredRoute) {
    this.edges = route.vertices
      .slice(1)
      .map((end, index) => ({ start: route.vertices[index]!, end }))
      .filter(({ start, end }) => start.segmentIndex === end.segmentIndex);
    this.tree = new Flatbush(this.edges.length + 1);
    for (const { start, end } of this.edges) {
      const { x: x1, y: y1 } = start.planar;
      const { x: x2, y: y2 } = end.planar;
      this.tree.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
    }
    // Flatbush scales each axis to the extent of its items, which packs a narrow route badly. One
    // extra item, which is no edge, makes the extent square.
    const { minX, minY, maxX, maxY } = this.tree;
    const size = Math.max(maxX - minX, maxY - minY);
    this.tree.add(minX + size, minY + size);
    this.tree.finish();
  }

  findNearestProjection(position: Position): RouteProjection {
    const point = projectPosition(position, this.route.originLon);
    return this.tree
      .neighbors(point.x, point.y, NEAREST_CANDIDATE_COUNT, Infinity, this.isEdgeIndex)
      .map((edgeIndex) => projectOntoEdge(point, this.edges[edgeIndex]!))
      .reduce((nearest, next) => (next.offsetM < nearest.offsetM ? next : nearest));
  }

  /**
   * Returns one projection for each time the route passes within `radiusM` of `position`, nearest
   * first. An out-and-back route has two, and switchbacks have one per leg.
   */
  findPasses(position: Position, radiusM: number): RouteProjection[] {
    const point = projectPosition(position, this.route.originLon);
    const { x, y } = point;
    const radius = radiusM / point.metersPerUnit;
    return this.tree
      .search(x - radius, y - radius, x + radius, y + radius, this.isEdgeIndex)
      .filter((edgeIndex) => this.hasLocalMinimum(point, edgeIndex))
      .map((edgeIndex) => projectOntoEdge(point, this.edges[edgeIndex]!))
      .filter(({ offsetM }) => offsetM <= radiusM)
      .sort((first, second) => first.offsetM - second.offsetM);
  }

  /** `progressM` is clamped to the route. */
  getLocationAt(progressM: number): RouteLocation {
    const { start, end } = this.findEdgeAt(progressM);
    const fraction = computeFraction(progressM - start.progressM, end.progressM - start.progressM);
    return {
      lat: interpolate(start.lat, end.lat, fraction),
      lon: normalizeLongitude(start.lon + normalizeLongitude(end.lon - start.lon) * fraction),
      progressM: interpolate(start.progressM, end.progressM, fraction),
      ascentM: interpolate(start.ascentM, end.ascentM, fraction),
      descentM: interpolate(start.descentM, end.descentM, fraction),
    };
  }

  /** A pass is a local minimum of the distance. One at a vertex belongs to the earlier edge. */
  private hasLocalMinimum(point: PlanarPoint, edgeIndex: number): boolean {
    const edge = this.edges[edgeIndex]!;
    const nextEdge = this.edges[edgeIndex + 1];
    const fraction = findClosestFraction(point, edge);
    if (fraction === 0) return this.edges[edgeIndex - 1]?.end !== edge.start;
    if (fraction < 1 || nextEdge?.start !== edge.end) return true;
    return findClosestFraction(point, nextEdge) === 0;
  }

  private findEdgeAt(progressM: number): Edge {
    let lowIndex = 0;
    let highIndex = this.edges.length - 1;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (this.edges[middleIndex]!.end.progressM < progressM) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return this.edges[lowIndex]!;
  }
}

/** Returns where the edge is closest to `point`: 0 at its start, 1 at its end. */
function findClosestFraction(point: PlanarPoint, { start, end }: Edge): number {
  const edgeX = end.planar.x - start.planar.x;
  const edgeY = end.planar.y - start.planar.y;
  const dotProduct = (point.x - start.planar.x) * edgeX + (point.y - start.planar.y) * edgeY;
  return computeFraction(dotProduct, edgeX ** 2 + edgeY ** 2);
}

function projectOntoEdge(point: PlanarPoint, edge: Edge): RouteProjection {
  const { start, end } = edge;
  const fraction = findClosestFraction(point, edge);
  const x = interpolate(start.planar.x, end.planar.x, fraction);
  const y = interpolate(start.planar.y, end.planar.y, fraction);
  return {
    progressM: interpolate(start.progressM, end.progressM, fraction),
    offsetM: Math.hypot(point.x - x, point.y - y) * point.metersPerUnit,
  };
}

/** Returns `part / whole`, clamped to [0, 1]. */
function computeFraction(part: number, whole: number): number {
  return whole > 0 ? Math.max(0, Math.min(1, part / whole)) : 0;
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}
