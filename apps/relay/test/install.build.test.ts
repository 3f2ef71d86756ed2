import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, spawnRelay } from './spawnServer';
import { joinTwoClients } from './TestClient';

const DEPLOYED_PATHS = [
  'package.json',
  'package-lock.json',
  'apps/relay',
  'packages/team-protocol',
];

const directory = mkdtempSync(path.join(tmpdir(), 'relay-install-'));

beforeAll(() => {
  for (const deployedPath of DEPLOYED_PATHS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, deployedPath), path.join(directory, deployedPath), {
      recursive: true,
    });
  }
  execFileSync('npm', ['ci', '--omit=dev', '--workspace=apps/relay', '--prefer-offline'], {
    cwd: directory,
  });
});

afterAll(() => rmSync(directory, { recursive: true }));

it("installs none of the app's dependencies", () => {
  const packageNames = readdirSync(path.join(directory, 'node_modules'));

  expect(packageNames.filter((name) => /expo|react|mobx|jest/.test(name))).toEqual([]);
});

it('forwards a position with only its production dependencies', async () => {
  const { sender, receiver } = await joinTwoClients((await spawnRelay({}, directory)).url);

  sender.sendPosition();

  expect(await receiver.receiveFrame()).toMatchObject({ event: 'pos' });
});

it('creates no file in its working, home or temporary directory', async () => {
  const expectedPaths = readdirSync(directory, { recursive: true });
  const environment = { HOME: directory, TMPDIR: directory, TSX_DISABLE_CACHE: '1' };
  const relay = await spawnRelay(environment, directory);
  const { sender, receiver } = await joinTwoClients(relay.url);

  sender.sendPosition();
  await receiver.receiveFrame();
  await relay.kill('SIGTERM');

  expect(readdirSync(directory, { recursive: true })).toEqual(expectedPaths);
});
