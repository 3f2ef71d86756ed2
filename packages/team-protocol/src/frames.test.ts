import * as fc from 'fast-check';

import { MAX_FRAME_BYTES, parseClientFrame, parseRelayFrame } from './frames';

const PAYLOAD = {
  memberId: '3f2b8c1e-7a54-4d09-9b6e-0c1d2e3f4a5b',
  displayName: 'Ana',
  lat: 46.02,
  lon: 7.75,
  altM: 1608,
  headingDeg: 90,
  t: 1_000,
};

function encodePosition(overrides = {}, channel = 'team:ABC234') {
  return JSON.stringify({ channel, event: 'pos', payload: { ...PAYLOAD, ...overrides } });
}

describe.each([
  ['parseClientFrame', parseClientFrame],
  ['parseRelayFrame', parseRelayFrame],
])('%s', (_, parseFrame) => {
  it.each([
    {},
    { headingDeg: null },
    { headingDeg: undefined },
    { altM: null },
    { altM: -86, lat: -90, lon: 180 },
    { fixAgeMs: 300_000, hAccM: 65 },
  ])('accepts a position with %o', (overrides) => {
    expect(parseFrame(encodePosition(overrides))?.payload).toEqual({ ...PAYLOAD, ...overrides });
  });

  it.each([
    { lat: 90.1 },
    { lon: -180.1 },
    { lat: '46' },
    { lat: null },
    { t: undefined },
    { fixAgeMs: -1 },
    { memberId: '__proto__' },
    { displayName: '' },
    { displayName: 'x'.repeat(21) },
    { displayName: 'A\u202eB' },
  ])('rejects a position with %o', (overrides) => {
    expect(parseFrame(encodePosition(overrides))).toBeNull();
  });

  it.each(['ABC234', 'team:abc234', 'team:*', 'team:ABC234\n', '>'])(
    'rejects the channel %j',
    (channel) => {
      expect(parseFrame(encodePosition({}, channel))).toBeNull();
    },
  );

  it('rejects a number that overflows to Infinity', () => {
    expect(parseFrame(encodePosition().replace('"t":1000', '"t":1e999'))).toBeNull();
  });

  it('removes unknown fields', () => {
    expect(parseFrame(encodePosition({ note: 'text' }))?.payload).toEqual(PAYLOAD);
  });

  it('returns null for arbitrary input', () => {
    fc.assert(
      fc.property(fc.oneof(fc.anything(), fc.json()), (input) => parseFrame(input) === null),
      { seed: 1 },
    );
  });
});

it('fits the longest valid position in one frame', () => {
  const longNumber = 0.0000012345678901234567;
  const numberFields = ['lat', 'lon', 'altM', 'headingDeg', 't', 'fixAgeMs', 'hAccM'];
  const text = encodePosition({
    displayName: '\ud800'.repeat(20),
    ...Object.fromEntries(numberFields.map((field) => [field, longNumber])),
  });

  expect(parseClientFrame(text)).not.toBeNull();
  expect(Buffer.byteLength(text)).toBeLessThan(MAX_FRAME_BYTES);
});
