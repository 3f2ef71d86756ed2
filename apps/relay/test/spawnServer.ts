import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { registerCleanup } from './registerCleanup';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../../..');

/** Starts a process and waits until it prints its loopback port. It is killed when the test ends. */
export async function spawnServer(
  command: string,
  args: string[],
  options: SpawnOptionsWithoutStdio = {},
) {
  const child = spawn(command, args, options);
  const exit = once(child, 'close');
  const kill = async (signal: NodeJS.Signals) => {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  };
  registerCleanup(() => kill('SIGKILL'));

  let output = '';
  const port = await new Promise<number>((resolve, reject) => {
    const appendOutput = (chunk: Buffer) => {
      output += chunk;
      const match = /127\.0\.0\.1:(\d+)\n/.exec(output);
      if (match && /listening/i.test(output)) resolve(Number(match[1]));
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    exit.then(([exitCode]) => reject(new Error(`Exit code ${exitCode}: ${output}`)), reject);
  });
  return { port, kill, getOutput: () => output };
}

/** Runs the command of `npm run relay` on a free loopback port. */
export async function spawnRelay(environment = {}, directory = REPOSITORY_DIRECTORY) {
  const args = ['--import', 'tsx', 'apps/relay/src/main.ts'];
  const env = { NODE_ENV: 'production', PORT: '0', ...environment } as const;
  const server = await spawnServer(process.execPath, args, { cwd: directory, env });
  return { ...server, url: `ws://127.0.0.1:${server.port}` };
}
