import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { getExternalDataDirectory } from '@hiking/simulator/node';

import { formatGpx } from './index';

const POINT = { lat: 46.5, lon: 7.25, altM: 1609.5, t: Date.UTC(2026, 5, 15, 7) };

const createTrack = (name, ...segments) => ({ name, segments });

const DOCUMENTS = {
  'no content': {},
  'tracks, segments and waypoints': {
    usedBarometer: true,
    tracks: [createTrack('Day 1', [POINT, POINT], [POINT]), createTrack(null, [POINT])],
    waypoints: [
      { ...POINT, name: 'Car' },
      { ...POINT, altM: null, t: null, name: null },
    ],
  },
  'extreme coordinates': {
    tracks: [
      createTrack(null, [
        { ...POINT, lat: 1e-9, lon: -0.0000002, altM: -1e-9 },
        { ...POINT, lat: 90, lon: 179.99999999 },
        { ...POINT, lat: -90, lon: -180 },
      ]),
    ],
  },
  'markup, control characters and a lone surrogate in a name': {
    tracks: [createTrack('A & B <3 ]]> \u0000\u0007\ufffe 🏔\ud83c', [POINT])],
  },
};

it.each(Object.keys(DOCUMENTS))('passes GPX 1.1 schema validation with %s', (name) => {
  const schemaPath = path.join(getExternalDataDirectory(), 'gpx/gpx.xsd');

  const result = spawnSync('xmllint', ['--noout', '--nonet', '--schema', schemaPath, '-'], {
    input: formatGpx(DOCUMENTS[name]),
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status: 0, stderr: '- validates\n' });
});

it.each(['de-DE', 'fa-IR', 'ar-EG'])('writes the same text in the locale %s', (locale) => {
  const document = DOCUMENTS['tracks, segments and waypoints'];
  const script = `
    const { formatGpx } = require(${JSON.stringify(path.join(__dirname, 'generateGpxChunks.ts'))});
    const { locale } = new Intl.NumberFormat().resolvedOptions();
    console.log(JSON.stringify({ locale, gpx: formatGpx(${JSON.stringify(document)}) }));`;

  // The default locale is fixed when a process starts.
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, LC_ALL: locale.replace('-', '_'), TZ: 'Asia/Tehran' },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual({ locale, gpx: formatGpx(document) });
});
