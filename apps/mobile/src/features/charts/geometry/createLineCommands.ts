/** The values of Skia's `PathVerb`, which cannot be imported without the native module. */
export const PATH_VERBS = { move: 0, line: 1, cubic: 4, close: 5 } as const;

const TENSION = 0.5;

/** A verb followed by its coordinates, as `Skia.Path.MakeFromCmds` takes it. */
export type PathCommand = number[];

export interface CanvasPoint {
  x: number;
  y: number;
}

export interface LinePoint extends CanvasPoint {
  isStep: boolean;
}

/**
 * Returns the Bézier control point at `point` for its Catmull-Rom span to `target`. `opposite` is
 * the neighbor on the other side. With unevenly spaced points, the plain spline would run backward
 * in time and overshoot summits, so the tangent is level at an extreme, and it is shortened until
 * the control point lies inside the span's bounding box.
 */
function computeControlPoint(
  opposite: CanvasPoint,
  point: CanvasPoint,
  target: CanvasPoint,
): CanvasPoint {
  const isExtreme = (point.y - opposite.y) * (target.y - point.y) < 0 || target.y === point.y;
  const offsetX = (TENSION * (target.x - opposite.x)) / 3;
  const offsetY = isExtreme ? 0 : (TENSION * (target.y - opposite.y)) / 3;
  const lengthFactor = Math.min(
    1,
    offsetX === 0 ? 1 : (target.x - point.x) / offsetX,
    offsetY === 0 ? 1 : (target.y - point.y) / offsetY,
  );
  return { x: point.x + offsetX * lengthFactor, y: point.y + offsetY * lengthFactor };
}

/** Connects `points` into one contour. A step holds its level, then rises or falls vertically. */
export function createLineCommands(points: readonly LinePoint[]): PathCommand[] {
  const commands: PathCommand[] = [];
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start) {
      commands.push([PATH_VERBS.move, end.x, end.y]);
    } else if (end.isStep) {
      commands.push([PATH_VERBS.line, end.x, start.y], [PATH_VERBS.line, end.x, end.y]);
    } else {
      const first = computeControlPoint(points[index - 2] ?? start, start, end);
      const second = computeControlPoint(points[index + 1] ?? end, end, start);
      commands.push([PATH_VERBS.cubic, first.x, first.y, second.x, second.y, end.x, end.y]);
    }
  });
  return commands;
}
