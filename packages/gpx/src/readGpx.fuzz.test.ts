import * as fc from 'fast-check';

import { createByteSource, GpxReadError, readGpx } from './index';

const VALID_FILE = Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE gpx [<!ENTITY a "b">]>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><!-- comment -->
<metadata><name><![CDATA[Tour]]></name></metadata>
<wpt lat="46.5" lon="7.9"><ele>2061</ele><name>Hütte &amp; See &#x1F3D4;</name></wpt>
<rte><rtept lat="1" lon="2"/><rtept lat='3' lon='4'></rtept></rte>
<trk><name>Day 1</name><trkseg>
<trkpt lat="-16.8" lon="179.9"><ele>5</ele><time>2026-06-15T07:00:00Z</time></trkpt>
<trkpt lat="-16.9" lon="-179.9"><extensions><x:hr>90</x:hr></extensions></trkpt>
</trkseg></trk></gpx>`);

const FRAGMENTS = [
  ...'< > </ /> " \' & &# &#x110000; <!-- --> <![CDATA[ ]]> <? ?> <! e999 - __proto__'.split(' '),
  ...['gpx', 'trk', 'trkseg', 'ele', 'name'].flatMap((name) => [`<${name}>`, `</${name}>`]),
];

const arbitraryMutation = fc.record({
  offset: fc.noBias(fc.nat(VALID_FILE.length)),
  deleteCount: fc.nat(20),
  insertedBytes: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom(...FRAGMENTS).map((fragment) => Buffer.from(fragment)),
  ),
});

function applyMutation(bytes, { offset, deleteCount, insertedBytes }) {
  const tail = bytes.subarray(offset + deleteCount);
  return Buffer.concat([bytes.subarray(0, offset), insertedBytes, tail]);
}

function hasOnlyValidPoints({ tracks, routes, waypoints }) {
  const pathPoints = [...tracks, ...routes].flatMap((path) => path.segments.flat());
  return [...pathPoints, ...waypoints].every(
    ({ lat, lon, altM, t }) =>
      Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && [altM ?? 0, t ?? 0].every(Number.isFinite),
  );
}

it('returns valid points or a GpxReadError for any mutation of a file', () => {
  fc.assert(
    fc.property(fc.array(arbitraryMutation, { minLength: 1, maxLength: 3 }), (mutations) => {
      const bytes = mutations.reduce(applyMutation, VALID_FILE);
      try {
        return hasOnlyValidPoints(readGpx(createByteSource(bytes)));
      } catch (error) {
        return error instanceof GpxReadError;
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it('rejects every truncation of a file', () => {
  for (let length = 0; length < VALID_FILE.length; length++) {
    const source = createByteSource(VALID_FILE.subarray(0, length));

    expect(() => readGpx(source)).toThrow(GpxReadError);
  }
});
