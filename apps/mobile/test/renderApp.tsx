import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';

import { ServicesContext } from '../src/ServicesContext';
import type { TestPhone } from './TestPhone';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

/** Renders the real routes. This also enables Jest's fake timers. */
export function renderApp(phone: TestPhone, initialUrl = '/') {
  return renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: 'Now' | 'Compass' | 'Map' | 'History' | 'Team') {
  // The tab bar gives its items the role `button` on iOS and `tab` on Android.
  await fireEvent.press(screen.getByRole(/^(tab|button)$/, { name }));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}
