import { act, screen } from '@testing-library/react-native';

import { THEMES } from '../../src/ui/theme';
import { pressButton, renderApp, typeText } from '../renderApp';
import { RELAY_BACKENDS } from '../team/relayBackends';
import { startRoomOfTwo, startTwoPhones } from '../team/TestTeam';
import { startTestPhone, type TestPhone } from '../TestPhone';

jest.useFakeTimers();

/** One app is rendered at a time. The other keeps running, as it does with its screen locked. */
async function switchToPhone(phone: TestPhone) {
  await screen.unmount();
  await renderApp(phone, '/team');
}

describe.each(RELAY_BACKENDS)('with %s', (_, startBackend) => {
  it('check 9: A creates a room, B joins, and each sees the other with a distance within 15 s', async () => {
    const { team, ana, ben } = await startTwoPhones({ backend: await startBackend() });
    await renderApp(ana, '/team');
    await typeText('Display name', 'Ana');
    await pressButton('Create room');
    await pressButton('Copy code');

    await switchToPhone(ben);
    await typeText('Display name', 'Ben');
    await typeText('Room code', ana.platform.sharing.clipboardText!);
    await pressButton('Join');
    await act(() => team.simulateRest(15));

    expect(
      screen.getByRole('button', { name: /^Ana, 300 m, 270 degrees west, 40 m below/ }),
    ).toBeOnTheScreen();
    await switchToPhone(ana);
    expect(
      screen.getByRole('button', { name: /^Ben, 300 m, 90 degrees east, 40 m above/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('300 m')).toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it("check 10: after B's network is cut for 3 min, A shows B greyed out and B shows Reconnecting", async () => {
    const { team, ana, ben } = await startRoomOfTwo({ backend: await startBackend() });

    ben.setNetworkCut(true);
    await team.simulateRest(180);

    await renderApp(ana, '/team');
    expect(screen.getByText('Ben')).toHaveStyle({ color: THEMES.dark.colors.secondaryText });
    expect(screen.getByText(/^Out of contact/)).toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    await switchToPhone(ben);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });
});

it('check 11: the code "AB1" shows "Invalid code", and no connection is attempted', async () => {
  const phone = await startTestPhone();
  const join = jest.spyOn(phone.platform.teamRelay!, 'join');
  await renderApp(phone, '/team');

  await typeText('Display name', 'Ana');
  await typeText('Room code', 'AB1');
  await pressButton('Join');

  expect(screen.getByText('Invalid code')).toBeOnTheScreen();
  expect(join).not.toHaveBeenCalled();
});
