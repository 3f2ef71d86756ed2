/** A route's altitudes can come from GPS or a terrain model, which are noisier than a barometer. */
const MIN_REVERSAL_M = 8;

/** Sums climbs and descents between the turning points of a series of altitudes. */
export class ClimbCounter {
  ascentM = 0;
  descentM = 0;

  private extremeAltM: number | null = null;
  /** 1 while climbing, -1 while descending, and 0 before either is confirmed. */
  private direction = 0;

  /** The difference between the previous altitude and the next one is not counted. */
  startSeries(): void {
    this.extremeAltM = null;
    this.direction = 0;
  }

  addAltitude(altM: number): void {
    this.extremeAltM ??= altM;
    const changeM = altM - this.extremeAltM;
    const continuesDirection = changeM * this.direction > 0;
    if (!continuesDirection && Math.abs(changeM) < MIN_REVERSAL_M) return;

    this.ascentM += Math.max(0, changeM);
    this.descentM += Math.max(0, -changeM);
    this.direction = Math.sign(changeM);
    this.extremeAltM = altM;
  }
}
