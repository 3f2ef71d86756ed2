import { computeBearingDeg, type Position } from '@hiking/tracker';

import { FakeHeadingSource } from '../fakes/FakeHeadingSource';

const INITIAL_HEADING_DEG = 20;

/** The compass of a hiker who points the phone in the direction of travel. */
export class SimulatedHeadingSource extends FakeHeadingSource {
  private previousPosition: Position | null = null;

  emitSample(position: Position): void {
    const { previousPosition } = this;
    this.previousPosition = position;
    if (!previousPosition) {
      this.emitHeading(INITIAL_HEADING_DEG);
    } else if (position.lat !== previousPosition.lat || position.lon !== previousPosition.lon) {
      this.emitHeading(computeBearingDeg(previousPosition, position));
    }
  }
}
