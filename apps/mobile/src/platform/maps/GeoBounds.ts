/** A bounding box in degrees. `west > east` when it crosses the antimeridian. */
export interface GeoBounds {
  readonly west: number;
  readonly south: number;
  readonly east: number;
  readonly north: number;
}
