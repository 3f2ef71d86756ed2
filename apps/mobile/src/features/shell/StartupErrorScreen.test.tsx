import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { openMemoryDatabase } from '../../../dev/node/openMemoryDatabase';
import { startApp } from '../../startApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function startWithNewerDatabase() {
  const database = await openMemoryDatabase();
  database.execSync('PRAGMA user_version = 1000');
  const platform = createFakePlatform(database);
  await render(startApp(platform));
  return platform;
}

it('names the cause when the database cannot be opened', async () => {
  await startWithNewerDatabase();

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

it('shares the database file that cannot be opened', async () => {
  const { sharing } = await startWithNewerDatabase();

  await fireEvent.press(screen.getByRole('button', { name: 'Save a copy of the file' }));

  expect(sharing.sharedFiles).toMatchObject([{ uri: 'file:///data/hikes.db' }]);
});
