import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_DIRECTORY, runCommand } from './runCommand';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const DEVELOPMENT_SOURCE_PATTERN =
  /apps\/mobile\/(dev|test)\/|apps\/relay\/|packages\/simulator\/|node_modules\/(sql\.js|react-native-web|maplibre-gl|canvaskit-wasm)\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hiking-bundles-'));

function exportBundles(name: string, projectDirectory: string) {
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  runCommand('expo', [...args, '--output-dir', path.join(outputDirectory, name)], {
    cwd: projectDirectory,
  });
}

function readBundle(name: string, platform: string) {
  const [file] = globSync(path.join(outputDirectory, name, `_expo/static/js/${platform}/*.hbc`));
  const sources: string[] = JSON.parse(readFileSync(`${file}.map`, 'utf8')).sources;
  return { magicNumber: readFileSync(file!).toString('hex', 0, 8), sources };
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('production entry', () => {
  beforeAll(() => exportBundles('production', APP_DIRECTORY), EXPORT_TIMEOUT_MS);

  describe.each(['ios', 'android'])('on %s', (platform) => {
    it('compiles to Hermes bytecode', () => {
      expect(readBundle('production', platform).magicNumber).toBe(HERMES_MAGIC_NUMBER);
    });

    it.each(['packages/tracker/', 'apps/mobile/modules/hiking-sensors/', 'apps/mobile/src/app/'])(
      'contains %s',
      (directory) => {
        expect(readBundle('production', platform).sources).toContainEqual(
          expect.stringContaining(directory),
        );
      },
    );

    it('contains no development code', () => {
      const { sources } = readBundle('production', platform);

      expect(sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))).toEqual([]);
    });
  });

  it('contains react-native-maps on iOS only', () => {
    const platforms = ['ios', 'android'].filter((platform) =>
      readBundle('production', platform).sources.some((source) =>
        source.includes('node_modules/react-native-maps/'),
      ),
    );

    expect(platforms).toEqual(['ios']);
  });
});

describe('dev entry', () => {
  beforeAll(() => exportBundles('dev', path.join(APP_DIRECTORY, 'dev')), EXPORT_TIMEOUT_MS);

  it.each(['ios', 'android'])('bundles the simulator for %s', (platform) => {
    expect(readBundle('dev', platform).sources).toContainEqual(
      expect.stringContaining('packages/simulator/'),
    );
  });
});
