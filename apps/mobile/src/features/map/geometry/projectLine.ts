import { getWorldSizePt, projectPosition, type Point } from '../../../platform/maps/mercator';
import type { LonLat } from '../../../platform/maps/TrackMapProps';

const MIN_VERTEX_DISTANCE_PT = 1;
/** Skia skips a path outside the view, so short paths make a long line cheap to draw. */
const MAX_CHUNK_LENGTH = 512;

export interface ProjectedLine {
  /** In world coordinates. Skia's 32-bit floats are too coarse for absolute vertices. */
  origin: Point;
  /** Polylines, in pt from `origin`. */
  chunks: Point[][];
}

function splitIntoChunks(vertices: Point[]): Point[][] {
  const chunks: Point[][] = [];
  // Consecutive chunks share a vertex.
  for (let index = 0; index < vertices.length - 1; index += MAX_CHUNK_LENGTH - 1) {
    chunks.push(vertices.slice(index, index + MAX_CHUNK_LENGTH));
  }
  return chunks;
}

function projectSegment(segment: readonly LonLat[], origin: Point, worldSizePt: number): Point[] {
  const vertices: Point[] = [];
  let previousVertex = { x: Infinity, y: Infinity };
  segment.forEach((lonLat, index) => {
    const vertex = projectPosition(lonLat[1], lonLat[0]);
    vertex.x = (vertex.x - origin.x) * worldSizePt;
    vertex.y = (vertex.y - origin.y) * worldSizePt;
    const distancePt = Math.hypot(vertex.x - previousVertex.x, vertex.y - previousVertex.y);
    if (distancePt >= MIN_VERTEX_DISTANCE_PT || index === segment.length - 1) {
      vertices.push(vertex);
      previousVertex = vertex;
    }
  });
  return vertices;
}

/** Projects `segments` at `zoom`, and drops the vertices that are too close to be told apart. */
export function projectLine(segments: readonly LonLat[][], zoom: number): ProjectedLine {
  const [originLon, originLat] = segments[0]?.[0] ?? [0, 0];
  const origin = projectPosition(originLat, originLon);
  const chunks = segments.flatMap((segment) =>
    splitIntoChunks(projectSegment(segment, origin, getWorldSizePt(zoom))),
  );
  return { origin, chunks };
}
