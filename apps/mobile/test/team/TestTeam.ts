import { DEFAULT_START, offsetPosition } from '@hiking/simulator';

import { startTestPhone, type TestPhone, type TestPhoneOptions } from '../TestPhone';
import { flushSockets, type RelayBackend, startFakeBackend } from './relayBackends';

export const ROOM_CODE = 'ABC234';

/** A rest so short that `simulateLegs` delivers one sample, 1 s after the previous one. */
const ONE_SAMPLE = { type: 'rest', durationS: 1e-9 } as const;

/** Phones that share a relay and advance in time together. Requires Jest's fake timers. */
class TestTeam {
  private readonly phones: TestPhone[] = [];

  constructor(private readonly backend: RelayBackend) {}

  async addPhone(options: TestPhoneOptions = {}) {
    const link = await this.backend.createLink();
    const phone = await startTestPhone({
      ...options,
      configurePlatform: (platform) => (platform.teamRelay = link.createRelay(platform)),
    });
    this.phones.push(phone);
    return Object.assign(phone, { setNetworkCut: link.setCut });
  }

  /** Everyone stands still. `phoneWithoutFix` receives no satellite fixes. */
  async simulateRest(durationS: number, phoneWithoutFix?: TestPhone) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      jest.advanceTimersByTime(1000);
      for (const phone of this.phones) {
        const gpsCondition = phone === phoneWithoutFix ? 'indoors' : 'openSky';
        phone.simulateLegs({ ...ONE_SAMPLE, gpsCondition });
      }
      await flushSockets();
    }
  }
}

interface TwoPhoneOptions {
  /** Defaults to the in-memory fake. */
  backend?: RelayBackend;
  benClockOffsetMs?: number;
}

/** Two phones outside a room. Ben's is 300 m east of Ana's and 40 m higher. */
export async function startTwoPhones({ backend, benClockOffsetMs = 0 }: TwoPhoneOptions = {}) {
  const team = new TestTeam(backend ?? (await startFakeBackend()));
  const ana = await team.addPhone();
  const ben = await team.addPhone({
    start: {
      ...offsetPosition(DEFAULT_START, 300, 0),
      altM: DEFAULT_START.altM + 40,
      t: DEFAULT_START.t + benClockOffsetMs,
    },
  });
  return { team, ana, ben };
}

/** Like `startTwoPhones`, after both have joined `ROOM_CODE` and exchanged positions. */
export async function startRoomOfTwo(options?: TwoPhoneOptions) {
  const { team, ana, ben } = await startTwoPhones(options);
  ana.services.team.joinRoom(ROOM_CODE, 'Ana');
  ben.services.team.joinRoom(ROOM_CODE, 'Ben');
  await team.simulateRest(15);
  return { team, ana, ben };
}

export function getMembers(phone: TestPhone) {
  return phone.services.team.session!.roster.members;
}
