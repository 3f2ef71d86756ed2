import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import type { ElevationGrid } from './ElevationGrid';

export interface ContourLine {
  /** The elevation as a multiple of the contour interval. */
  readonly level: number;
  /** Alternating x and y in grid cells. A closed line ends with its first point. */
  readonly coordinates: number[];
}

interface TraceState extends ElevationGrid {
  readonly intervalM: number;
  /** Per vertex, the lowest level that the vertex does not exceed. */
  readonly levels: Int16Array;
  /** Keys of the traced crossings of edges that rise eastward. */
  readonly visitedCrossings: Set<number>;
}

/**
 * Traces the contours at every multiple of `intervalM` by marching squares. Each line is followed
 * from edge to edge with the higher ground on its left, so no fragments need to be joined.
 */
export function* traceContours(
  grid: ElevationGrid,
  intervalM: number,
): InterruptibleTask<ContourLine[]> {
  const { size } = grid;
  const levels = yield* computeLevels(grid, intervalM);
  const visitedCrossings = new Set<number>();
  const state: TraceState = { ...grid, intervalM, levels, visitedCrossings };
  const lines: ContourLine[] = [];

  for (const [highIndex, lowIndex] of listEntryEdges(size)) {
    for (let level = levels[lowIndex]!; level < levels[highIndex]!; level++) {
      lines.push(traceLine(state, highIndex, lowIndex, level));
      yield;
    }
  }

  // Every remaining line is closed, so it crosses at least one edge that rises eastward.
  for (let rowStart = size; rowStart < size * (size - 1); rowStart += size) {
    for (let index = rowStart, rowEnd = rowStart + size - 1; index < rowEnd; index++) {
      for (let level = levels[index]!, endLevel = levels[index + 1]!; level < endLevel; level++) {
        if (visitedCrossings.has(getCrossingKey(size, index, level))) continue;
        lines.push(traceLine(state, index + 1, index, level));
        yield;
      }
    }
    yield;
  }
  return lines;
}

function* computeLevels(
  { size, elevationsM }: ElevationGrid,
  intervalM: number,
): InterruptibleTask<Int16Array> {
  const levels = new Int16Array(size * size);
  for (let rowStart = 0; rowStart < levels.length; rowStart += size) {
    for (let index = rowStart, rowEnd = rowStart + size; index < rowEnd; index++) {
      levels[index] = Math.ceil(elevationsM[index]! / intervalM);
    }
    yield;
  }
  return levels;
}

/** Lists the border edges as the vertices to the left and right of a line that enters the grid. */
function listEntryEdges(size: number): [number, number][] {
  const edges: [number, number][] = [];
  for (let offset = 0; offset < size - 1; offset++) {
    const south = size * (size - 1) + offset;
    const west = size * offset;
    const east = west + size - 1;
    edges.push([offset + 1, offset], [south, south + 1], [west, west + size], [east + size, east]);
  }
  return edges;
}

/** Follows one line from the given edge until it closes or leaves the grid. */
function traceLine(
  { size, elevationsM, intervalM, levels, visitedCrossings }: TraceState,
  startHighIndex: number,
  startLowIndex: number,
  level: number,
): ContourLine {
  const levelM = level * intervalM;
  const coordinates: number[] = [];
  // The current edge runs from its high vertex (x, y) to its low vertex (x + dx, y + dy).
  // The line crosses it in the direction (dy, -dx).
  let x = startHighIndex % size;
  let y = Math.floor(startHighIndex / size);
  let dx = (startLowIndex % size) - x;
  let dy = Math.floor(startLowIndex / size) - y;

  for (;;) {
    const highIndex = y * size + x;
    const lowIndex = highIndex + dy * size + dx;
    const highM = elevationsM[highIndex]!;
    const fraction = (highM - levelM) / (highM - elevationsM[lowIndex]!);
    coordinates.push(x + dx * fraction, y + dy * fraction);
    if (dx === -1) visitedCrossings.add(getCrossingKey(size, lowIndex, level));

    const aheadX = x + dy;
    const aheadY = y - dx;
    const isClosed =
      highIndex === startHighIndex && lowIndex === startLowIndex && coordinates.length > 2;
    if (isClosed || aheadX < 0 || aheadY < 0 || aheadX === size || aheadY === size) {
      return { level, coordinates };
    }

    const aheadOffset = dy - dx * size;
    const previousDx = dx;
    if (levels[highIndex + aheadOffset]! <= level) {
      // Left turn around the high vertex. Saddles take this branch too, so lines never cross.
      dx = dy;
      dy = -previousDx;
    } else if (levels[lowIndex + aheadOffset]! > level) {
      // Right turn around the low vertex.
      x = aheadX + dx;
      y = aheadY + dy;
      dx = -dy;
      dy = previousDx;
    } else {
      x = aheadX;
      y = aheadY;
    }
  }
}

function getCrossingKey(size: number, westVertexIndex: number, level: number): number {
  return level * size * size + westVertexIndex;
}
