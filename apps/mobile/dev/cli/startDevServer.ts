import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** The browser loads these by URL. Importing CanvasKit or sql.js breaks the native bundles. */
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'sql.js/dist/sql-wasm.js',
  'sql.js/dist/sql-wasm.wasm',
];

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the React Native DevTools shell, which EXPO_OFFLINE does not.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Expo passes only EXPO_PUBLIC_ variables to the bundle. These have the names of a phone build. */
const EXPO_PUBLIC_LAUNCH_PARAMETERS = JSON.stringify({
  relayUrl: process.env.RELAY_URL,
  vectorTileUrl: process.env.VECTOR_TILE_URL,
  elevationTileUrl: process.env.ELEVATION_TILE_URL,
  glyphUrl: process.env.GLYPH_URL,
});

for (const file of VENDOR_FILES) {
  cpSync(require.resolve(file), path.join(PROJECT_DIRECTORY, 'public/vendor', path.basename(file)));
}

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_LAUNCH_PARAMETERS },
    stdio: 'inherit',
  },
);
server.on('exit', (exitStatus) => process.exit(exitStatus ?? 1));
process.on('SIGTERM', () => server.kill());
