import { PUBLISH_INTERVAL_MS, type SharedPosition } from '@hiking/team-protocol';
import { computeBearingDeg, computeDistanceM } from '@hiking/tracker';

import type { TeamRelay } from '../../platform/team/TeamRelay';
import type { SessionClock } from './SessionClock';

const PUBLISH_DISTANCE_M = 20;
/** Stays below the relay's rate limit when many members join at once. */
const MIN_PUBLISH_INTERVAL_MS = 750;

/** Decides when the user's position is sent. */
export class PositionPublisher {
  private lastPosition: SharedPosition | null = null;
  private lastPublishedAt = -Infinity;
  private isRequested = false;

  constructor(
    private readonly relay: TeamRelay,
    private readonly clock: SessionClock,
    private readonly getPosition: () => SharedPosition | null,
  ) {}

  /** Publishes as soon as the rate limit allows. */
  requestPublish(): void {
    this.isRequested = true;
    this.publishIfDue();
  }

  publishIfDue(): void {
    const intervalMs = this.clock.elapsedMs - this.lastPublishedAt;
    if (intervalMs < MIN_PUBLISH_INTERVAL_MS) return;
    if (this.isRequested || intervalMs >= PUBLISH_INTERVAL_MS || this.hasMoved()) this.publishNow();
  }

  publishNow(): void {
    const position = this.getPosition();
    const headingDeg = position && computeCourseDeg(this.lastPosition, position);
    this.lastPosition = position;
    this.lastPublishedAt = this.clock.elapsedMs;
    this.isRequested = false;
    this.relay.publish(position && { ...position, headingDeg });
  }

  private hasMoved(): boolean {
    const position = this.getPosition();
    if (!position) return false;
    return (
      !this.lastPosition || computeDistanceM(this.lastPosition, position) >= PUBLISH_DISTANCE_M
    );
  }
}

/**
 * The direction of travel, or null when the displacement is within the accuracy of the fix. The
 * compass heading of a phone in a pocket would mean nothing.
 */
function computeCourseDeg(from: SharedPosition | null, to: SharedPosition): number | null {
  if (!from || computeDistanceM(from, to) <= (to.hAccM ?? 0)) return null;
  return computeBearingDeg(from, to);
}
