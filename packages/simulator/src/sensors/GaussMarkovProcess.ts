import type { Random } from '../Random';

/** Standard normal noise whose autocorrelation falls to 1/e after `correlationS` seconds. */
export class GaussMarkovProcess {
  private readonly retention: number;
  private readonly innovationSigma: number;
  private value: number;

  constructor(
    private readonly random: Random,
    correlationS: number,
  ) {
    this.retention = Math.exp(-1 / correlationS);
    this.innovationSigma = Math.sqrt(1 - this.retention ** 2);
    this.value = random.drawNormal();
  }

  /** Advances the process by one second. */
  drawNext(): number {
    this.value = this.retention * this.value + this.innovationSigma * this.random.drawNormal();
    return this.value;
  }
}
