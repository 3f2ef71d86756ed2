/** A seeded source of random numbers (Mulberry32). Adjacent seeds give unrelated sequences. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed | 0;
  }

  /** Returns a value in [min, max). */
  drawUniform(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  }

  /** Returns a standard normal value (Box-Muller transform). */
  drawNormal(): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.drawUniform()));
    return radius * Math.cos(this.drawUniform(0, 2 * Math.PI));
  }

  drawBoolean(probability: number): boolean {
    return this.drawUniform() < probability;
  }
}
