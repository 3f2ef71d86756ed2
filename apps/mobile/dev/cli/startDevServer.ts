import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** The browser loads these through script elements. Importing them breaks the native bundles. */
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm.js',
  'sql.js/dist/sql-wasm.wasm',
];

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the React Native DevTools shell, which EXPO_OFFLINE does not.
  EXPO_UNSTABLE_HEADLESS: '1',
};

for (const file of VENDOR_FILES) {
  cpSync(require.resolve(file), path.join(PROJECT_DIRECTORY, 'public/vendor', path.basename(file)));
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
