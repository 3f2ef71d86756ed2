import { countGpxPoints, createByteSource, readGpx, readGpxInSteps } from './index';

const readBytes = (bytes) => readGpx(createByteSource(bytes));
const readText = (text) => readBytes(Buffer.from(text));
const readAllSteps = (text, onProgress) =>
  Array.from(readGpxInSteps(createByteSource(Buffer.from(text)), onProgress));
const wrapTrackPoints = (xml) => `<gpx><trk><trkseg>${xml}</trkseg></trk></gpx>`;
const wrapWaypointName = (xml) => `<gpx><wpt lat="1" lon="2"><name>${xml}</name></wpt></gpx>`;
const TRACK_POINT = '<trkpt lat="1" lon="2"/>';

function readTrackPoint(childrenXml) {
  const content = readText(wrapTrackPoints(`<trkpt lat="1" lon="2">${childrenXml}</trkpt>`));
  return content.tracks[0].segments[0][0];
}

describe('content', () => {
  it('reads tracks, routes and waypoints', () => {
    const content = readText(`
      <gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
        <metadata><name>Tour</name><author><name>Ada</name></author></metadata>
        <wpt lat="1" lon="2"><name>Hut</name></wpt>
        <rte><name>Plan</name><rtept lon='4' lat='3'><name>Turn left</name></rtept></rte>
        <trk><trkseg>
          <trkpt lat="-5.5" lon="6"><ele> 7.5 </ele><time>1970-01-01T00:00:08Z</time></trkpt>
        </trkseg><trkseg/></trk>
      </gpx>`);

    expect(content).toEqual({
      name: 'Tour',
      waypoints: [{ lat: 1, lon: 2, altM: null, t: null, name: 'Hut' }],
      routes: [{ name: 'Plan', segments: [[{ lat: 3, lon: 4, altM: null, t: null }]] }],
      tracks: [{ name: null, segments: [[{ lat: -5.5, lon: 6, altM: 7.5, t: 8000 }], []] }],
    });
  });

  it('reads the document name of GPX 1.0', () => {
    expect(readText('<gpx version="1.0"><name>Tour</name></gpx>').name).toBe('Tour');
  });

  it('reads elements with a namespace prefix', () => {
    const xml =
      '<g:gpx xmlns:g="http://www.topografix.com/GPX/1/1"><g:wpt lat="1" lon="2"/></g:gpx>';

    expect(readText(xml).waypoints).toHaveLength(1);
  });

  it('ignores elements inside extensions', () => {
    const point = readTrackPoint('<ele>10</ele><extensions><x:ele>99</x:ele></extensions>');

    expect(point.altM).toBe(10);
  });

  it.each(['', '<ele/><time/>', '<ele> </ele><time> </time>', '<ele>NaN</ele><time>null</time>'])(
    'reads the children "%s" as an unknown altitude and time',
    (childrenXml) => {
      expect(readTrackPoint(childrenXml)).toMatchObject({ altM: null, t: null });
    },
  );

  it.each(['-9999', '-32768', '1.0e25'])('reads the sentinel %s as an unknown altitude', (text) => {
    expect(readTrackPoint(`<ele>${text}</ele>`).altM).toBeNull();
  });

  it.each(['2026-06-15T07:00:00', '2026-06-15T09:00:00+02:00'])(
    'reads the time %s as 07:00 UTC',
    (time) => {
      expect(readTrackPoint(`<time>${time}</time>`).t).toBe(Date.UTC(2026, 5, 15, 7));
    },
  );

  it.each([
    ['A &amp; B &lt;3', 'A & B <3'],
    ['H&#252;tte &#x1F3D4;', 'Hütte 🏔'],
    ['\n <![CDATA[A &amp; <B>]]>\r\n C', 'A &amp; <B> C'],
    [' ', null],
  ])('reads the name %j as %j', (nameXml, expectedName) => {
    expect(readText(wrapWaypointName(nameXml)).waypoints[0].name).toBe(expectedName);
  });

  it('cuts a name at 100,000 characters', () => {
    expect(readText(wrapWaypointName('x'.repeat(200_000))).waypoints[0].name).toHaveLength(100_000);
  });

  it('does not expand custom entities', () => {
    const doctype = '<!DOCTYPE gpx [<!ENTITY a "text"><!ENTITY b "&a;&a;">]>';

    expect(readText(doctype + wrapWaypointName('&b;')).waypoints[0].name).toBe('&b;');
  });
});

describe('encodings', () => {
  const declare = (encoding, name = 'Hütte') =>
    `<?xml version="1.0" encoding="${encoding}"?>${wrapWaypointName(name)}`;

  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${declare('UTF-8')}`), 'Hütte'],
    ['UTF-16LE', Buffer.from(`\ufeff${declare('UTF-16')}`, 'utf16le'), 'Hütte'],
    ['UTF-16BE', Buffer.from(declare('UTF-16BE'), 'utf16le').swap16(), 'Hütte'],
    ['ISO-8859-1', Buffer.from(declare('ISO-8859-1'), 'latin1'), 'Hütte'],
    ['Shift_JIS', Buffer.from(declare('Shift_JIS', '\x8e\x52'), 'latin1'), '山'],
  ])('decodes %s', (_, bytes, expectedName) => {
    expect(readBytes(bytes).waypoints[0].name).toBe(expectedName);
  });
});

describe('streaming', () => {
  it('decodes characters that span two chunks', () => {
    const name = '山'.repeat(50_000);

    expect(readText(wrapWaypointName(name)).waypoints[0].name).toBe(name);
  });

  it('reads an attribute value with ">" that spans two chunks', () => {
    const xml = wrapTrackPoints(`<link href="${'>'.repeat(100_000)}"/>${TRACK_POINT}`);

    expect(countGpxPoints(readText(xml)).trackPointCount).toBe(1);
  });

  it('reports increasing progress up to 1', () => {
    const onProgress = jest.fn();

    readAllSteps(wrapTrackPoints(TRACK_POINT.repeat(4000)), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([expect.closeTo(0.34), expect.closeTo(0.68), 1]);
  });

  it('reads a 10 MB token in a logarithmic number of chunks', () => {
    const onProgress = jest.fn();

    readAllSteps(`<gpx><!--${'x'.repeat(10_000_000)}--></gpx>`, onProgress);

    expect(onProgress.mock.calls.length).toBeLessThan(15);
  });
});

describe('errors', () => {
  it.each([
    ['empty', ''],
    ['notGpx', '<kml><Document/></kml>'],
    ['notGpx', '<!DOCTYPE html><html><body>Sign in'],
    ['notGpx', '{"type":"FeatureCollection"}'],
    ['notGpx', 'PK\x03\x04<\x00\x01>'],
    ['notGpx', '<?xml version="1.0"?>'],
    ['unsupportedEncoding', '<?xml version="1.0" encoding="ISO-2022-KR"?><gpx/>'],
    ['truncated', `<gpx><trk><trkseg>${TRACK_POINT}`],
    ['truncated', '<gpx><trk><trkseg><trkpt lat="4'],
    ['malformed', '<gpx><trk></rte></gpx>'],
    ['invalidCoordinate', wrapTrackPoints('<trkpt lon="2"/>')],
    ['invalidCoordinate', wrapTrackPoints('<trkpt lat="91" lon="2"/>')],
  ])('rejects with the code %s for %j', (code, text) => {
    expect(() => readText(text)).toThrow(expect.objectContaining({ name: 'GpxReadError', code }));
  });

  it('names the invalid coordinate', () => {
    expect(() => readText(wrapTrackPoints('<trkpt lat="46,5" lon="2"/>'))).toThrow(
      'lat must be a decimal number in [-90, 90], got "46,5"',
    );
  });

  it('rejects extreme nesting', () => {
    expect(() => readText(`<gpx>${'<a>'.repeat(100)}`)).toThrow(
      expect.objectContaining({ code: 'tooDeep' }),
    );
  });

  it('rejects a file over 50 MB without reading it', () => {
    const source = { sizeBytes: 51 * 1024 * 1024, readBytes: jest.fn() };

    expect(() => readGpx(source)).toThrow(expect.objectContaining({ code: 'tooLarge' }));
    expect(source.readBytes).not.toHaveBeenCalled();
  });
});
