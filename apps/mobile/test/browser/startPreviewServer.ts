import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

const SERVER_SCRIPT_PATH = path.join(__dirname, '../../dev/cli/startDevServer.ts');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Jest's global setup: serves the dev entry, unless PREVIEW_URL names a running server. */
export default async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return;
  const port = await findFreePort();
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', SERVER_SCRIPT_PATH, '--localhost', '--port', `${port}`],
    // CI=1 turns off file watching.
    {
      env: { ...process.env, CI: '1', NODE_ENV: 'development' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  globalThis.previewServer = server;

  await new Promise<void>((resolve, reject) => {
    server.stdout.on('data', (output) => output.includes('Waiting on') && resolve());
    server.on('exit', (status) => reject(new Error(`The dev server exited with status ${status}`)));
  });
  process.env.PREVIEW_URL = `http://localhost:${port}`;
}
