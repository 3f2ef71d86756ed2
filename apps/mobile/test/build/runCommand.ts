import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../..');
export const REPOSITORY_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');

/** Runs an executable of node_modules without network access, and returns its standard output. */
export function runCommand(
  executable: string,
  args: string[],
  { cwd = APP_DIRECTORY, env = {} } = {},
): string {
  // Jest's variables would make Babel and Expo build for tests.
  const inheritedEnv = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  return execFileSync(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', executable), args, {
    cwd,
    env: { ...inheritedEnv, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}
