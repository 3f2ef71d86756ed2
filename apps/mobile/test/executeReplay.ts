import { execFileSync } from 'node:child_process';

/** Runs `npm run replay -- --json` and returns one result per file. Throws when the command fails. */
export function executeReplay(...args: string[]) {
  const output = execFileSync('npm', ['run', '--silent', 'replay', '--', '--json', ...args], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}
