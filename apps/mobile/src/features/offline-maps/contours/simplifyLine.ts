/**
 * Drops points in one pass while the area between the line and its replacement chord stays
 * below `maxArea`. `coordinates` alternates x and y; the end points are always kept.
 */
export function simplifyLine(
  coordinates: readonly number[],
  maxArea: number,
): [x: number, y: number][] {
  let anchorX = coordinates[0]!;
  let anchorY = coordinates[1]!;
  let x = coordinates[2]!;
  let y = coordinates[3]!;
  const simplified: [number, number][] = [[anchorX, anchorY]];
  const maxDoubledArea = 2 * maxArea;
  let doubledArea = 0;

  for (let index = 4, count = coordinates.length; index < count; index += 2) {
    const nextX = coordinates[index]!;
    const nextY = coordinates[index + 1]!;
    doubledArea += Math.abs((x - anchorX) * (nextY - y) - (y - anchorY) * (nextX - x));
    if (doubledArea > maxDoubledArea) {
      simplified.push([x, y]);
      anchorX = x;
      anchorY = y;
      doubledArea = 0;
    }
    x = nextX;
    y = nextY;
  }
  simplified.push([x, y]);
  return simplified;
}
