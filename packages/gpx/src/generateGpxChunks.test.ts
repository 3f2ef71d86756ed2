import * as fc from 'fast-check';

import { createByteSource, formatGpx, generateGpxChunks, readGpx } from './index';

const POINT = { lat: 46.5, lon: 7.25, altM: 1609.54, t: Date.UTC(2026, 5, 15, 7, 30, 5) };

function formatTrack({ name = null, ...pointFields } = {}) {
  return formatGpx({ tracks: [{ name, segments: [[{ ...POINT, ...pointFields }]] }] });
}

it('writes the position, then the altitude, then the UTC time', () => {
  expect(formatTrack()).toContain(
    '<trkpt lat="46.5000000" lon="7.2500000"><ele>1609.5</ele><time>2026-06-15T07:30:05.000Z</time></trkpt>',
  );
});

it('omits an unknown altitude and time', () => {
  expect(formatTrack({ altM: null, t: null })).toContain('lon="7.2500000"></trkpt>');
});

it('writes one trk per track and one trkseg per segment', () => {
  const tracks = [
    { name: null, segments: [[POINT], [POINT]] },
    { name: null, segments: [[POINT]] },
  ];

  const tags = formatGpx({ tracks }).match(/<trk(seg)?>/g);

  expect(tags).toEqual(['<trk>', '<trkseg>', '<trkseg>', '<trk>', '<trkseg>']);
});

it('writes waypoints before tracks', () => {
  const tracks = [{ name: null, segments: [[POINT]] }];

  const gpx = formatGpx({ tracks, waypoints: [{ ...POINT, name: 'Car' }] });

  expect(gpx).toMatch(/<name>Car<\/name><\/wpt>\s*<trk>/);
});

it('writes a tiny longitude without an exponent', () => {
  expect(formatTrack({ lon: -0.0000002 })).toContain('lon="-0.0000002"');
});

it('writes a longitude that rounds to 180 as -180', () => {
  expect(formatTrack({ lon: 179.99999999 })).toContain('lon="-180.0000000"');
});

it('escapes markup in a name', () => {
  expect(formatTrack({ name: 'A & B <3 ]]>' })).toContain('<name>A &amp; B &lt;3 ]]&gt;</name>');
});

it('drops control characters and lone surrogates from a name', () => {
  expect(formatTrack({ name: 'Peak\u0007 🏔\ud83c' })).toContain('<name>Peak 🏔</name>');
});

it.each([
  [true, 'Offline Hiking GPS Tracker with barometer'],
  [false, 'Offline Hiking GPS Tracker'],
])('sets the creator for usedBarometer %s', (usedBarometer, expectedCreator) => {
  expect(formatGpx({ usedBarometer })).toContain(`creator="${expectedCreator}"`);
});

it('bounds the chunk length of a long track', () => {
  const segments = [Array(5000).fill(POINT)];

  const chunks = [...generateGpxChunks({ tracks: [{ name: null, segments }] })];

  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(70_000);
});

it('writes any point so that the reader returns it within the rounding', () => {
  const arbitraryPoint = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 179.9999, noNaN: true }),
    altM: fc.double({ min: -500, max: 9000, noNaN: true }),
    t: fc.integer({ min: 0, max: Date.UTC(2100, 0) }),
  });

  fc.assert(
    fc.property(arbitraryPoint, (point) => {
      const { tracks } = readGpx(createByteSource(Buffer.from(formatTrack(point))));

      expect(tracks[0].segments[0][0]).toEqual({
        lat: expect.closeTo(point.lat, 6),
        lon: expect.closeTo(point.lon, 6),
        altM: expect.closeTo(point.altM, 0),
        t: point.t,
      });
    }),
    { seed: 1 },
  );
});
