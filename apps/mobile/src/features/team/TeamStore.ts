import { createRoomCode, ROOM_CODE_LENGTH } from '@hiking/team-protocol';
import { action, makeObservable, observableRef, reaction } from 'mobx';

import { UserFacingError } from '../../ui/UserFacingError';
import { type TeamDependencies, TeamSession } from './TeamSession';

/** Starts and ends team sessions. Names and codes must have passed their input schemas. */
export class TeamStore {
  session: TeamSession | null = null;

  constructor(private readonly dependencies: TeamDependencies) {
    makeObservable(this, {
      session: observableRef,
      joinRoom: action,
      leaveRoom: action,
    });
    const { platform, time } = dependencies;
    platform.teamRelay?.onMessage((frame) => this.session?.handleFrame(frame));
    platform.teamRelay?.onStatus((status) => this.session?.handleStatus(status));
    // Sensor events advance `time`, also with the screen locked. A reaction runs after they are
    // recorded, and MobX contains its exceptions, so a team failure cannot disturb recording.
    reaction(
      () => this.session && time.nowMs,
      () => this.session?.handleTick(),
    );
  }

  createRoom(displayName: string): void {
    const randomBytes = this.dependencies.platform.random.getRandomBytes(ROOM_CODE_LENGTH);
    this.joinRoom(createRoomCode(randomBytes), displayName);
  }

  joinRoom(roomCode: string, displayName: string): void {
    const { platform, time, tracking } = this.dependencies;
    if (!platform.teamRelay) throw new UserFacingError('Team relay unavailable');
    this.leaveRoom();
    time.readClock();
    const identity = { memberId: platform.random.createUuid(), displayName };
    this.session = new TeamSession(this.dependencies, platform.teamRelay, roomCode, identity);
    tracking.setPositionShared(true);
    this.session.open();
  }

  leaveRoom(): void {
    const { session } = this;
    this.session = null;
    this.dependencies.tracking.setPositionShared(false);
    session?.close();
  }
}
