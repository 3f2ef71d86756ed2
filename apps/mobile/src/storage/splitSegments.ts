/** Splits `points` wherever `segmentIndex` changes. */
export function splitSegments<Point extends { segmentIndex: number }>(
  points: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  let segment: Point[] = [];
  for (const point of points) {
    if (point.segmentIndex !== segment[0]?.segmentIndex) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}
