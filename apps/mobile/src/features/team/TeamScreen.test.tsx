import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { startFakeBackend } from '../../../test/team/relayBackends';
import { ROOM_CODE, startRoomOfTwo, startTwoPhones } from '../../../test/team/TestTeam';
import { startTestPhone, type TestPhone } from '../../../test/TestPhone';
import { createInvitationUrl } from './invitation';

jest.useFakeTimers();
const getLinkingUrl = jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL');

async function submitJoinForm(roomCode: string) {
  await typeText('Display name', 'Ana');
  await typeText('Room code', roomCode);
  await pressButton('Join');
}

/** Without an `initialUrl`, expo-router asks the OS for the link that opened the app. */
function openInvitation(phone: TestPhone, roomCode: string) {
  getLinkingUrl.mockReturnValue(createInvitationUrl(roomCode));
  return renderApp(phone, null as never);
}

async function renderRoom(url = '/team') {
  const room = await startRoomOfTwo();
  await renderApp(room.ana, url);
  return room;
}

describe('joining', () => {
  async function renderFormWhileBenIsInRoom(url = '/team') {
    const backend = await startFakeBackend();
    const { ana, ben } = await startTwoPhones({ backend });
    ben.services.team.joinRoom(ROOM_CODE, 'Ben');
    await renderApp(ana, url);
    return { ana, backend };
  }

  it('joins ABC234 when " abc 234 " is typed', async () => {
    await renderFormWhileBenIsInRoom();

    await submitJoinForm(' abc 234 ');

    expect(screen.getByText('2 of 2 in contact')).toBeOnTheScreen();
  });

  it('prompts to check a valid but mistyped code', async () => {
    await renderFormWhileBenIsInRoom();

    await submitJoinForm('ABC243');

    expect(screen.getByText('No one else here yet')).toBeOnTheScreen();
    expect(screen.getByText(/check the code/)).toBeOnTheScreen();
  });

  it('asks for a name before it creates a room', async () => {
    const { ana } = await renderFormWhileBenIsInRoom();

    await pressButton('Create room');

    expect(screen.getByText('Enter a name of 1–20 characters')).toBeOnTheScreen();
    expect(ana.services.team.session).toBeNull();
  });

  it('shows Offline without a network', async () => {
    const { ana } = await renderFormWhileBenIsInRoom();
    await act(() => ana.setNetworkCut(true));

    await submitJoinForm(ROOM_CODE);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows "Team relay unavailable" after a refusal', async () => {
    const { backend } = await renderFormWhileBenIsInRoom();
    backend.refuseJoins();

    await submitJoinForm(ROOM_CODE);

    expect(screen.getByText('Team relay unavailable')).toBeOnTheScreen();
  });

  it('shows "Team relay unavailable" in a build without a relay URL', async () => {
    const phone = await startTestPhone({
      configurePlatform: (platform) => (platform.teamRelay = null),
    });

    await renderApp(phone, '/team');

    expect(screen.getByText('Team relay unavailable')).toBeOnTheScreen();
  });
});

describe('invitations', () => {
  it('shares the code and the link', async () => {
    const { ana } = await renderRoom();

    await pressButton('Invite');
    await pressButton('Share');

    expect(ana.platform.sharing.sharedTexts).toEqual([
      'Join my hiking team with the room code ABC234\nhikingtracker://team?code=ABC234',
    ]);
  });

  it('fills in the code from a link, and does not join', async () => {
    const phone = await startTestPhone();

    await openInvitation(phone, ROOM_CODE);

    expect(screen.getByLabelText('Room code')).toHaveDisplayValue(ROOM_CODE);
    expect(phone.services.team.session).toBeNull();
  });

  it('keeps the code from a link through the first launch', async () => {
    await openInvitation(await startTestPhone({ isFirstLaunch: true }), ROOM_CODE);

    await pressButton('Grant');

    expect(await screen.findByLabelText('Room code')).toHaveDisplayValue(ROOM_CODE);
  });

  it('switches to another room only after a confirmation', async () => {
    const { ana } = await startRoomOfTwo();
    await openInvitation(ana, 'XYZ789');
    expect(ana.services.team.session?.roomCode).toBe(ROOM_CODE);

    await pressButton('Switch');

    expect(ana.services.team.session?.roomCode).toBe('XYZ789');
  });
});

describe('in a room', () => {
  it('points the compass at a member that is tapped in the list', async () => {
    await renderRoom();

    await pressButton(/^Ben/);

    expect(screen.getByRole('heading', { name: 'Compass' })).toBeOnTheScreen();
    expect(screen.getByText('Ben')).toBeOnTheScreen();
  });

  it('points the compass at a member that is tapped on the map', async () => {
    const { ana } = await renderRoom('/map');
    const layout = { width: 1000, height: 1000 };
    await fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout } });

    await pressButton(/^Ben/);

    expect(ana.services.compass.selectedTarget).toMatchObject({ kind: 'member', name: 'Ben' });
  });

  it('copies the last coordinates of a member who is out of contact', async () => {
    const { ana } = await renderRoom();
    await act(() => ana.advanceClock(9 * 60_000));

    await pressButton('Copy last position of Ben');

    expect(ana.platform.sharing.clipboardText).toMatch(
      /^Last position of Ben at 9:00\sAM: 47.28630° N, 11.40378° E, altitude 908 m$/,
    );
  });

  it('asks before Leave discards the position of a member who is out of contact', async () => {
    const { ana } = await renderRoom();
    await act(() => ana.advanceClock(3 * 60_000));

    await pressButton('Leave');
    expect(ana.services.team.session).not.toBeNull();
    await pressButton('Leave anyway');
    expect(ana.services.team.session).toBeNull();
  });

  it('warns that sharing stops on lock without "Always" location access', async () => {
    const phone = await startTestPhone({ access: { locationPermission: 'whenInUse' } });
    phone.services.team.createRoom('Ana');
    phone.simulateLegs({ type: 'rest', durationS: 5 });

    await renderApp(phone, '/team');

    expect(screen.getByText('Sharing only while the app is open')).toBeOnTheScreen();
  });

  it('shows on Now that the position is shared', async () => {
    await renderRoom('/');

    expect(screen.getByText(/^Sharing position/)).toBeOnTheScreen();
  });

  it('no longer shows the sharing status on Now after Leave', async () => {
    await renderRoom('/team');

    await pressButton('Leave');
    await openTab('Now');

    expect(screen.queryByText(/^Sharing position/)).not.toBeOnTheScreen();
  });
});
