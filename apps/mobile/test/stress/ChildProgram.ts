import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

export interface ProcessFault {
  /** Sends SIGKILL this long after the process calls `reportStart`. */
  killDelayMs?: number;
  /** The kernel fails each write beyond this size, as it does on a full disk. */
  maxFileSizeBytes?: number;
}

const ULIMIT_BLOCK_SIZE_BYTES = 512;

/** A file of processes/, bundled once and run as a real child process. */
export class ChildProgram<Input, Message> {
  private readonly bundlePath: string;
  private readonly messagePath: string;

  constructor(name: string, outputDirectory: string) {
    this.bundlePath = path.join(outputDirectory, `${name}.cjs`);
    this.messagePath = path.join(outputDirectory, `${name}.jsonl`);
    buildSync({
      entryPoints: [path.join(__dirname, 'processes', `${name}.ts`)],
      outfile: this.bundlePath,
      bundle: true,
      platform: 'node',
      define: { 'process.env.NODE_ENV': '"production"' },
    });
  }

  /** Rejects unless the process exits normally or by SIGKILL. */
  async runProcess(input: Input, { killDelayMs, maxFileSizeBytes }: ProcessFault = {}) {
    fs.writeFileSync(this.messagePath, '');
    const blockLimit = maxFileSizeBytes && Math.ceil(maxFileSizeBytes / ULIMIT_BLOCK_SIZE_BYTES);
    const script = `ulimit -f ${blockLimit ?? 'unlimited'} && exec "$0" --expose-gc --no-warnings "$@"`;
    const command = [process.execPath, this.bundlePath, JSON.stringify(input), this.messagePath];
    const child = spawn('sh', ['-c', script, ...command], { stdio: ['ignore', 'pipe', 'inherit'] });
    child.stdout.once('data', () => {
      if (killDelayMs !== undefined) setTimeout(() => child.kill('SIGKILL'), killDelayMs).unref();
    });

    const [exitCode, signal] = await once(child, 'close');
    const wasKilled = signal === 'SIGKILL';
    if (exitCode !== 0 && !wasKilled) throw new Error(`process ended with ${exitCode ?? signal}`);
    // The text after the last newline is empty, or a message that the kill interrupted.
    const lines = fs.readFileSync(this.messagePath, 'utf8').split('\n').slice(0, -1);
    return { wasKilled, messages: lines.map((line) => JSON.parse(line) as Message) };
  }
}
