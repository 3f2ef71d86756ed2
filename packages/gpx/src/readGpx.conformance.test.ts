import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getExternalDataDirectory } from '@hiking/simulator/node';

import { countGpxPoints, createByteSource, readGpx } from './index';

function listSamples(directoryName, manifestKey) {
  const directory = path.join(getExternalDataDirectory(), directoryName);
  const manifest = JSON.parse(readFileSync(path.join(directory, 'manifest.json'), 'utf8'));
  return manifest[manifestKey].map(({ file, xml }) => ({
    file: `${directoryName}/${file}`,
    bytes: readFileSync(path.join(directory, file)),
    expected: xml,
  }));
}

function declareEncoding(text, encoding) {
  return `<?xml version="1.0" encoding="${encoding}"?>${text.replace(/^\s*<\?xml.*?\?>/s, '')}`;
}

/** Other characters become references, which are valid only outside CDATA sections. */
function encodeLatin1(text) {
  const otherCharacters = /[\u{100}-\u{10ffff}]/gu;
  const escapedText = text
    .replace(/<!\[CDATA\[.*?\]\]>/gs, (cdata) => cdata.replace(otherCharacters, ']]>$&<![CDATA['))
    .replace(otherCharacters, (character) => `&#${character.codePointAt(0)};`);
  return Buffer.from(escapedText, 'latin1');
}

const ENCODERS = {
  'LF line endings': (text) => Buffer.from(declareEncoding(text, 'UTF-8').replace(/\r\n?/g, '\n')),
  'CRLF line endings': (text) =>
    Buffer.from(declareEncoding(text, 'UTF-8').replace(/\r?\n/g, '\r\n')),
  'CR line endings': (text) => Buffer.from(declareEncoding(text, 'UTF-8').replace(/\r?\n/g, '\r')),
  'a UTF-8 byte order mark': (text) => Buffer.from(`\ufeff${declareEncoding(text, 'UTF-8')}`),
  'UTF-16LE and an unchanged declaration': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE': (text) => Buffer.from(`\ufeff${declareEncoding(text, 'UTF-16')}`, 'utf16le').swap16(),
  'ISO-8859-1': (text) => encodeLatin1(declareEncoding(text, 'ISO-8859-1')),
};

const readBytes = (bytes) => readGpx(createByteSource(bytes));

describe.each([...listSamples('gpx', 'files'), ...listSamples('tracks', 'tracks')])(
  '$file',
  ({ bytes, expected }) => {
    it('has the element counts of the manifest', () => {
      const content = readBytes(bytes);

      const counts = countGpxPoints(content);
      const segments = content.tracks.flatMap((track) => track.segments);
      expect(expected).toMatchObject({
        tracks: content.tracks.length,
        segments: segments.length,
        trackPoints: counts.trackPointCount,
        trackPointsWithEle: segments.flat().filter((point) => point.altM !== null).length,
        trackPointsWithTime: segments.flat().filter((point) => point.t !== null).length,
        routes: content.routes.length,
        routePoints: counts.routePointCount,
        waypoints: counts.waypointCount,
      });
    });

    it.each(Object.keys(ENCODERS))('has the same content when saved with %s', (name) => {
      const text = new TextDecoder(expected.declaredEncoding ?? 'UTF-8').decode(bytes);

      const content = readBytes(ENCODERS[name](text));

      expect(content).toEqual(readBytes(bytes));
    });
  },
);
