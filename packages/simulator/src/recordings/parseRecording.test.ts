import { gzipSync } from 'node:zlib';

import { parseRecording } from '..';

const EVENTS = [
  { type: 'location', t: 0, lat: 47, lon: 11, hAccM: 5, gpsAltM: null, vAccM: null, speedMps: 1 },
  { type: 'pressure', t: 1000, receivedAt: 1500, pressureHPa: 900 },
  { type: 'activity', t: 2000, activity: 'walking', confidence: 'high' },
  { type: 'pause', t: 3000 },
  { type: 'resume', t: 4000 },
  { type: 'calibration', t: 5000, altM: -60 },
];
const LINES = EVENTS.map((event) => JSON.stringify(event));

const parseText = (text) => parseRecording(Buffer.from(text), 'hike.jsonl');

it.each([
  ['LF', LINES.join('\n')],
  ['CRLF', LINES.join('\r\n')],
  ['blank lines', `\n${LINES.join('\n \n')}\n\n`],
  ['a byte order mark', `\uFEFF${LINES.join('\n')}`],
])('reads every event type from a file with %s', (_, text) => {
  expect(parseText(text)).toEqual(EVENTS);
});

it('decompresses gzip data', () => {
  expect(parseRecording(gzipSync(LINES.join('\n')), 'hike.jsonl.gz')).toEqual(EVENTS);
});

it('reads every member of concatenated gzip files', () => {
  const bytes = Buffer.concat(LINES.map((line) => gzipSync(`${line}\n`)));

  expect(parseRecording(bytes, 'hike.jsonl.gz')).toEqual(EVENTS);
});

it('rejects gzip data that is truncated at any length', () => {
  const bytes = gzipSync(LINES.join('\n'));

  for (let length = 2; length < bytes.length; length++) {
    expect(() => parseRecording(bytes.subarray(0, length), 'hike.jsonl.gz')).toThrow(
      'hike.jsonl.gz: invalid or truncated gzip data',
    );
  }
});

it('reads an omitted measurement as null', () => {
  const [fix] = parseText('{"type":"location","t":0,"lat":47,"lon":11}');

  expect(fix).toMatchObject({ hAccM: null, gpsAltM: null, vAccM: null, speedMps: null });
});

it.each([
  ['{"type":"pause"', /^hike\.jsonl:3: SyntaxError/],
  ['{"type":"sleep","t":0}', /^hike\.jsonl:3: type: /],
  ['{"type":"pressure","t":0,"pressureHPa":"900"}', /^hike\.jsonl:3: pressureHPa: /],
  ['{"type":"location","t":0,"lat":91,"lon":0}', /^hike\.jsonl:3: lat: /],
])('names the file, line and cause for %s', (malformedLine, expectedMessage) => {
  expect(() => parseText(`${LINES[0]}\n\n${malformedLine}`)).toThrow(expectedMessage);
});
