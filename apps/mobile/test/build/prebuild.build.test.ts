import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { findSyntaxErrors } from './findSyntaxErrors';
import { APP_DIRECTORY, REPOSITORY_DIRECTORY, runCommand } from './runCommand';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } =
  AndroidConfig.Manifest;

/** A copy of the project, so that the test leaves a developer's own native projects alone. */
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'hiking-prebuild-'));

function readProjectFile(pattern: string) {
  const [file] = globSync(path.join(projectDirectory, pattern));
  return readFileSync(file!, 'utf8');
}

function readAppManifest() {
  return readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}

/** Merges the manifests of the app and its npm packages. Maven libraries are not available here. */
async function listAndroidPermissions() {
  const libraryManifestFiles = globSync([
    `${APP_DIRECTORY}/modules/*/android/src/main/AndroidManifest.xml`,
    `${REPOSITORY_DIRECTORY}/node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml`,
  ]);
  const manifests = await Promise.all([
    readAppManifest(),
    ...libraryManifestFiles.map(readAndroidManifestAsync),
  ]);
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const permissions = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }
  return [...permissions].sort();
}

function readPublicConfig(env: Record<string, string>) {
  return JSON.parse(runCommand('expo', ['config', '--type', 'public', '--json'], { env }));
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runCommand('expo', ['prebuild', '--no-install'], { cwd: projectDirectory });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS project', () => {
  const readInfoPlist = () => plist.parse(readProjectFile('ios/*/Info.plist'));

  it('has location as its only background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['location']);
  });

  it('has a specific usage text for each permission and no others', () => {
    const usageEntries = Object.entries(readInfoPlist()).filter(([key]) =>
      key.includes('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('phone is locked'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('your track'),
      NSMotionUsageDescription: expect.stringContaining('barometer'),
      // A build phase of expo-dev-client deletes this text from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('opens GPX files', () => {
    expect(readInfoPlist().CFBundleDocumentTypes).toMatchObject([
      { LSItemContentTypes: ['com.topografix.gpx'] },
    ]);
  });

  it('has no entitlement, such as push or iCloud', () => {
    expect(plist.parse(readProjectFile('ios/*/*.entitlements'))).toEqual({});
  });

  it('starts JavaScript on a launch without a scene', () => {
    const appDelegate = readProjectFile('ios/*/AppDelegate.swift');

    expect(appDelegate).toContain('initializeReactHost');
    expect(findSyntaxErrors('swift', appDelegate)).toEqual([]);
  });
});

describe('Android project', () => {
  it('requests only the permissions in use', async () => {
    expect(await listAndroidPermissions()).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    ]);
  });

  it('disables cloud backup', async () => {
    const application = getMainApplicationOrThrow(await readAppManifest());

    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('opens GPX files', async () => {
    const filters = getMainActivityOrThrow(await readAppManifest())['intent-filter']!;

    expect(filters.flatMap(({ data }) => data ?? [])).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/gpx+xml' },
    });
  });
});

describe('RELAY_URL', () => {
  it('has no default', () => {
    expect(readPublicConfig({ RELAY_URL: '' }).extra).not.toHaveProperty('relayUrl');
  });

  it('reaches the app', () => {
    const { extra } = readPublicConfig({ RELAY_URL: 'wss://relay.example.com' });

    expect(extra.relayUrl).toBe('wss://relay.example.com');
  });

  it('fails the build when it is not a WebSocket URL', () => {
    expect(() => readPublicConfig({ RELAY_URL: 'relay.example.com' })).toThrow(/RELAY_URL must be/);
  });
});
