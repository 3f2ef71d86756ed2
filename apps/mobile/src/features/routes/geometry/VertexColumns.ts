import type { RouteVertex } from './measureRoute';
import { projectToPlane } from './projectToPlane';

/** In the order in which the columns are stored. */
const COLUMN_NAMES = [
  'lat',
  'lon',
  'altM',
  'segmentIndex',
  'progressM',
  'ascentM',
  'descentM',
  'x',
  'y',
] as const;

/**
 * The fields of `RouteVertex` and the planar coordinates, each as an array over all vertices. An
 * unknown altitude is NaN, and `x` is measured from the longitude of the first vertex.
 */
export type VertexColumns = Record<(typeof COLUMN_NAMES)[number], Float64Array>;

/** The columns are views of `buffer`, so this takes constant time. */
export function createVertexColumns(buffer: ArrayBufferLike): VertexColumns {
  const values = new Float64Array(buffer);
  const vertexCount = values.length / COLUMN_NAMES.length;
  const entries = COLUMN_NAMES.map((name, columnIndex) => [
    name,
    values.subarray(columnIndex * vertexCount, (columnIndex + 1) * vertexCount),
  ]);
  return Object.fromEntries(entries) as VertexColumns;
}

export function packVertices(vertices: readonly RouteVertex[]): ArrayBuffer {
  const { buffer } = new Float64Array(vertices.length * COLUMN_NAMES.length);
  const columns = createVertexColumns(buffer);
  const originLon = vertices[0]?.lon ?? 0;
  vertices.forEach((vertex, index) => {
    const { x, y } = projectToPlane(vertex, originLon);
    columns.lat[index] = vertex.lat;
    columns.lon[index] = vertex.lon;
    columns.altM[index] = vertex.altM ?? NaN;
    columns.segmentIndex[index] = vertex.segmentIndex;
    columns.progressM[index] = vertex.progressM;
    columns.ascentM[index] = vertex.ascentM;
    columns.descentM[index] = vertex.descentM;
    columns.x[index] = x;
    columns.y[index] = y;
  });
  return buffer;
}

export function unpackVertices(columns: VertexColumns): RouteVertex[] {
  return Array.from(columns.altM, (altM, index) => ({
    lat: columns.lat[index]!,
    lon: columns.lon[index]!,
    altM: Number.isNaN(altM) ? null : altM,
    segmentIndex: columns.segmentIndex[index]!,
    progressM: columns.progressM[index]!,
    ascentM: columns.ascentM[index]!,
    descentM: columns.descentM[index]!,
  }));
}
