import { offsetPosition } from '@hiking/simulator';
import { PUBLISH_INTERVAL_MS, type SharedPosition } from '@hiking/team-protocol';
import { reaction } from 'mobx';

import type { AppServices } from '../../src/AppServices';
import type { DeviceState } from '../../src/platform/system/SystemServices';
import type { TeamRelay } from '../../src/platform/team/TeamRelay';
import { WebSocketTeamRelay } from '../../src/platform/team/WebSocketTeamRelay';
import { FakeDeviceState } from '../fakes/FakeSystemServices';
import { FakeTeamHub } from '../fakes/FakeTeamHub';
import { FakeTeamRelay } from '../fakes/FakeTeamRelay';

/** Offsets from the user's position. */
const TEAMMATES = [
  { displayName: 'Mara', eastM: 140, northM: 210, upM: 64, losesSignal: false },
  { displayName: 'Jonas', eastM: -170, northM: 40, upM: 9, losesSignal: false },
  { displayName: 'Priya', eastM: 260, northM: -230, upM: -88, losesSignal: false },
  { displayName: 'Tom', eastM: -240, northM: -620, upM: -215, losesSignal: true },
];

/** The outage repeats. It is long enough to grey a member out, but not to remove the member. */
const OUTAGE = { periodMs: 12 * 60_000, startMs: 30_000, endMs: 8 * 60_000 };

const SPREAD_PERIOD_MS = 10 * 60_000;

/** Teammates that join whichever room the user is in, and walk near the user. */
export class SimulatedTeam {
  private readonly hub = new FakeTeamHub();
  private joinedAt = 0;
  private readonly teammates = TEAMMATES.map((teammate) => {
    const deviceState = new FakeDeviceState();
    return { ...teammate, deviceState, relay: new FakeTeamRelay(this.hub, deviceState) };
  });

  /** The user's client. With a relay URL it is the production client, which sees real members only. */
  createRelay(relayUrl: string | null, deviceState: DeviceState): TeamRelay {
    if (relayUrl === null) return new FakeTeamRelay(this.hub, deviceState);
    // The connection's timeouts follow real time at every playback speed.
    const clock = { getNowMs: Date.now };
    return new WebSocketTeamRelay({
      openSocket: () => new WebSocket(relayUrl),
      clock,
      deviceState,
    });
  }

  followUser(services: AppServices): void {
    const { platform, team, time } = services;
    reaction(
      () => team.session,
      (session) => {
        this.joinedAt = time.nowMs;
        for (const { relay, displayName } of this.teammates) {
          if (session) relay.join(session.roomCode, platform.random.createUuid(), displayName);
          else relay.leave();
        }
        this.publishPositions(services);
      },
    );
    reaction(
      () => Math.floor(time.nowMs / PUBLISH_INTERVAL_MS),
      () => this.publishPositions(services),
    );
  }

  private publishPositions({ team, time }: AppServices): void {
    if (!team.session) return;
    const { ownPosition } = team.session;
    const elapsedMs = time.nowMs - this.joinedAt;
    const phaseMs = elapsedMs % OUTAGE.periodMs;
    const isOutage = phaseMs >= OUTAGE.startMs && phaseMs < OUTAGE.endMs;
    const spread = 1 + 0.3 * Math.sin((2 * Math.PI * elapsedMs) / SPREAD_PERIOD_MS);

    for (const teammate of this.teammates) {
      teammate.deviceState.updateState({ isOnline: !(teammate.losesSignal && isOutage) });
      teammate.relay.publish(ownPosition && applyOffset(ownPosition, teammate, spread));
    }
  }
}

function applyOffset(
  origin: SharedPosition,
  { eastM, northM, upM }: (typeof TEAMMATES)[number],
  scale: number,
): SharedPosition {
  return {
    ...origin,
    ...offsetPosition(origin, eastM * scale, northM * scale),
    altM: origin.altM === null ? null : origin.altM + upM * scale,
  };
}
