import type { Size } from '../../../ui/useLayoutSize';
import type { ProfileBounds } from './computeProfileBounds';

/** Keeps strokes and dots at the edge of the bounds inside the canvas. */
const INSET_PX = 4;

/** Maps profile values to canvas coordinates. A range of zero length maps to the center. */
export class ChartScale {
  private readonly centerX: number;
  private readonly centerAltM: number;
  private readonly pixelsPerX: number;
  private readonly pixelsPerMeter: number;

  constructor(
    { minX, maxX, minAltM, maxAltM }: ProfileBounds,
    readonly size: Size,
  ) {
    this.centerX = (minX + maxX) / 2;
    this.centerAltM = (minAltM + maxAltM) / 2;
    this.pixelsPerX = (size.width - 2 * INSET_PX) / (maxX - minX || 1);
    this.pixelsPerMeter = (size.height - 2 * INSET_PX) / (maxAltM - minAltM || 1);
  }

  projectX(x: number): number {
    return this.size.width / 2 + (x - this.centerX) * this.pixelsPerX;
  }

  unprojectX(canvasX: number): number {
    return this.centerX + (canvasX - this.size.width / 2) / this.pixelsPerX;
  }

  projectAltitude(altM: number): number {
    return this.size.height / 2 - (altM - this.centerAltM) * this.pixelsPerMeter;
  }
}
