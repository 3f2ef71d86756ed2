import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

import { launchChromium } from './launchChromium';
import { openPreview } from './openPreview';

const SERVER_SCRIPT_PATH = path.join(__dirname, '../../dev/cli/startDevServer.ts');
const BUNDLING_TIMEOUT_MS = 600_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Metro bundles on the first request, which must not count against the timeout of a test. */
async function buildBundles() {
  const browser = await launchChromium();
  try {
    await openPreview(browser, '/?scenario=rest', { timeoutMs: BUNDLING_TIMEOUT_MS });
  } finally {
    await browser.close();
  }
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
  await buildBundles();
}
