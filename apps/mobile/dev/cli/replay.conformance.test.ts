import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getExternalDataDirectory, listExternalRecordings } from '@hiking/simulator/node';

import { executeReplay } from '../../test/executeReplay';

it('replays every recording without an error', () => {
  const files = listExternalRecordings();

  expect(executeReplay(...files).map(({ file }) => file)).toEqual(files);
});

describe('the GPX export of a 5.5-hour mountain hike', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'replay-'));
  const gpxPath = path.join(outputDirectory, 'footprint-2020-05-23.gpx');
  let footprint;

  beforeAll(() => {
    const [file] = listExternalRecordings('suunto-colorado-coney-lake');
    [footprint] = executeReplay('--output-directory', outputDirectory, file)[0].footprints;
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('check 7: passes GPX 1.1 schema validation', () => {
    const schemaPath = path.join(getExternalDataDirectory(), 'gpx/gpx.xsd');

    const { error, status, stderr } = spawnSync(
      'xmllint',
      ['--nonet', '--noout', '--schema', schemaPath, gpxPath],
      { encoding: 'utf8' },
    );

    expect({ error, status, stderr }).toEqual({ status: 0, stderr: `${gpxPath} validates\n` });
  });

  it('check 7: opens in a desktop GIS with every point', () => {
    const report = execFileSync('ogrinfo', ['-ro', '-so', gpxPath, 'track_points']).toString();

    expect(report).toContain(`Feature Count: ${footprint.pointCount}\n`);
  });
});
