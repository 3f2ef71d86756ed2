import { computeTurnDeg, normalizeAngleDeg } from './angles';
import type { Heading, HeadingListener } from './HeadingSource';

const STEP_INTERVAL_MS = 50;
/** With `STEP_INTERVAL_MS`, a time constant of about 0.2 s. */
const STEP_FRACTION = 0.2;
const CONVERGENCE_THRESHOLD_DEG = 0.5;

/**
 * A low-pass filter for unfiltered headings. It steps on a timer, because Android stops sending
 * samples when the phone is still, and a filter stepped by samples would stop short of the last one.
 */
export class HeadingFilter {
  private input: Heading | null = null;
  private outputDeg: number | null = null;
  private stepTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: HeadingListener) {}

  addSample(heading: Heading): void {
    this.input = heading;
    if (this.stepTimeout === undefined) this.advanceOutput();
  }

  stop(): void {
    clearTimeout(this.stepTimeout);
  }

  private advanceOutput(): void {
    if (!this.input) return;
    const inputDeg = this.input.headingDeg;
    const lagDeg = computeTurnDeg(this.outputDeg ?? inputDeg, inputDeg) * (1 - STEP_FRACTION);
    const hasConverged = Math.abs(lagDeg) < CONVERGENCE_THRESHOLD_DEG;
    this.outputDeg = hasConverged ? inputDeg : normalizeAngleDeg(inputDeg - lagDeg);
    this.stepTimeout = hasConverged
      ? undefined
      : setTimeout(() => this.advanceOutput(), STEP_INTERVAL_MS);
    this.listener({ ...this.input, headingDeg: this.outputDeg });
  }
}
