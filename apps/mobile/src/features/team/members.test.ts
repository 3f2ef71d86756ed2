import { randomUUID } from 'node:crypto';

import { FakeDeviceState } from '../../../dev/fakes/FakeSystemServices';
import { FakeTeamHub } from '../../../dev/fakes/FakeTeamHub';
import { FakeTeamRelay } from '../../../dev/fakes/FakeTeamRelay';
import { ROOM_CODE } from '../../../test/team/TestTeam';
import { startTestPhone } from '../../../test/TestPhone';

const POSITION = { lat: 46.02, lon: 7.75, altM: 1608, t: 1_000_000 };

/** Ana's phone, 5 s after she joined a room that already has members of `earlierNames`. */
async function startRoom(earlierNames: string[] = []) {
  const hub = new FakeTeamHub();
  function joinMember(displayName: string) {
    const relay = new FakeTeamRelay(hub, new FakeDeviceState());
    const onMessage = jest.fn();
    relay.onMessage(onMessage);
    relay.join(ROOM_CODE, randomUUID(), displayName);
    return { relay, onMessage };
  }

  const phone = await startTestPhone({
    configurePlatform: (platform) =>
      (platform.teamRelay = new FakeTeamRelay(hub, platform.deviceState)),
  });
  earlierNames.forEach(joinMember);
  const showToast = jest.spyOn(phone.services.toasts, 'showToast');
  phone.services.team.joinRoom(ROOM_CODE, 'Ana');
  phone.simulateLegs({ type: 'rest', durationS: 4 });
  const getToasts = () => showToast.mock.calls.flat();
  return { phone, roster: phone.services.team.session!.roster, joinMember, getToasts };
}

describe('roster', () => {
  it('greys a member out after more than 2 min', async () => {
    const { phone, roster, joinMember } = await startRoom();
    joinMember('Ben');

    phone.advanceClock(120_000);
    expect(roster.formatHeadCount()).toBe('2 of 2 in contact');
    phone.advanceClock(1);
    expect(roster.formatHeadCount()).toBe('1 of 2 in contact');
  });

  it('keeps the last position until the member is removed after 10 min', async () => {
    const { phone, roster, joinMember } = await startRoom();
    joinMember('Ben').relay.publish(POSITION);

    phone.advanceClock(600_000);
    expect(roster.members[0].position).toMatchObject(POSITION);
    phone.advanceClock(1);
    expect(roster.members).toHaveLength(0);
  });

  it('removes a member that leaves at once', async () => {
    const { roster, joinMember } = await startRoom();

    joinMember('Ben').relay.leave();

    expect(roster.members).toHaveLength(0);
  });

  it('ignores a delayed position that arrives after a newer one', async () => {
    const { roster, joinMember } = await startRoom();
    const { relay } = joinMember('Ben');

    relay.publish(POSITION);
    relay.publish({ ...POSITION, lat: 46, t: POSITION.t - 30_000 });

    expect(roster.members[0].position).toMatchObject(POSITION);
  });

  it("accepts positions again after the member's clock steps back", async () => {
    const { phone, roster, joinMember } = await startRoom();
    const { relay } = joinMember('Ben');
    relay.publish(POSITION);

    phone.advanceClock(11_000);
    relay.publish({ ...POSITION, lat: 46, t: POSITION.t - 900_000 });

    expect(roster.members[0].position?.lat).toBe(46);
  });

  it('gives members with the same name different labels, including the user', async () => {
    const { phone, roster } = await startRoom(['Ben', 'Ben', 'ANA', 'Cleo']);
    const identities = [phone.services.team.session!.identity, ...roster.members];

    const labels = identities.map((identity) => roster.getLabel(identity).toLowerCase());

    expect(new Set(labels).size).toBe(5);
    expect(labels).toContain('cleo');
  });
});

describe('newcomers', () => {
  it("receive the user's position at once", async () => {
    const { joinMember } = await startRoom();

    const { onMessage } = joinMember('Ben');

    expect(onMessage).toHaveBeenLastCalledWith(expect.objectContaining({ event: 'pos' }));
  });

  it('cause two publishes in total when 30 join within a second', async () => {
    const { phone, joinMember } = await startRoom();
    const publish = jest.spyOn(phone.platform.teamRelay!, 'publish');

    for (let index = 0; index < 30; index++) joinMember(`Hiker ${index}`);
    phone.advanceClock(1_000);

    expect(publish).toHaveBeenCalledTimes(2);
  });
});

describe('announcements', () => {
  it('cover a join, a loss of contact, its return and a leave, once each', async () => {
    const { phone, joinMember, getToasts } = await startRoom();

    const { relay } = joinMember('Ben');
    phone.simulateLegs({ type: 'rest', durationS: 180 });
    relay.publish(POSITION);
    relay.leave();

    expect(getToasts()).toEqual([
      'Ben joined the team',
      'Ben is out of contact',
      'Ben is back in contact',
      'Ben left the team',
    ]);
  });

  it('omit the members that were in the room before the user', async () => {
    const { getToasts } = await startRoom(['Ben', 'Cleo']);

    expect(getToasts()).toEqual([]);
  });

  it("attribute the silence to the user when the user's own connection is lost", async () => {
    const { phone, getToasts } = await startRoom(['Ben', 'Cleo']);

    phone.platform.deviceState.updateState({ isOnline: false });
    phone.simulateLegs({ type: 'rest', durationS: 180 });

    expect(getToasts()).toEqual(['You are out of contact with the team']);
  });

  it('are notifications while the screen is locked', async () => {
    const { phone } = await startRoom(['Ben']);
    phone.platform.deviceState.updateState({ isForeground: false });

    phone.advanceClock(180_000);

    expect(phone.platform.notifier.shownNotifications).toMatchObject([
      { title: 'Team', body: 'Ben is out of contact' },
    ]);
  });

  it('are removed from the notification list on leave', async () => {
    const { phone, joinMember } = await startRoom();
    const { deviceState, notifier } = phone.platform;
    const cancelNotification = jest.spyOn(notifier, 'cancelNotification');
    deviceState.updateState({ isForeground: false });
    joinMember('Ben');

    phone.services.team.leaveRoom();

    expect(cancelNotification).toHaveBeenCalledWith(notifier.shownNotifications[0].id);
  });
});
