import * as fc from 'fast-check';

import { UnitFormatter } from '../../../ui/UnitFormatter';
import { createPositionMessage } from './createPositionMessage';
import { listCoordinateFormats } from './listCoordinateFormats';

function listTexts(position) {
  return listCoordinateFormats(position).map(({ text }) => text);
}

it('formats a position in the northern and eastern hemispheres', () => {
  expect(listTexts({ lat: 48.8582, lon: 2.2945 })).toEqual([
    '48.85820° N, 2.29450° E',
    `48° 51' 29.5" N, 2° 17' 40.2" E`,
    '31U 448251E 5411932N',
    '31U DQ 48251 11932',
  ]);
});

it('formats a position in the southern and western hemispheres', () => {
  expect(listTexts({ lat: -32.65318, lon: -70.01087 })).toEqual([
    '32.65318° S, 70.01087° W',
    `32° 39' 11.4" S, 70° 00' 39.1" W`,
    '19H 405198E 6386709N',
    '19H DD 05198 86709',
  ]);
});

it('gives a longitude that rounds to zero no western hemisphere', () => {
  expect(listTexts({ lat: 51.5, lon: -0.0000002 })[0]).toBe('51.50000° N, 0.00000° E');
});

it('omits the grid formats near a pole', () => {
  const names = listCoordinateFormats({ lat: -89, lon: 10 }).map(({ name }) => name);

  expect(names).toEqual(['Decimal degrees', 'Degrees, minutes, seconds']);
});

it('formats every position on Earth', () => {
  const latArbitrary = fc.oneof(fc.constantFrom(-79.9, 0, 83.9), fc.integer({ min: -90, max: 90 }));
  fc.assert(
    fc.property(latArbitrary, fc.integer({ min: -180, max: 180 }), (lat, lon) => {
      expect(listTexts({ lat, lon }).join()).not.toMatch(/NaN|undefined|null/);
    }),
    { seed: 8, numRuns: 3000 },
  );
});

describe('createPositionMessage', () => {
  const fix = { lat: 48.8582, lon: 2.2945, hAccM: 5, t: Date.parse('2026-06-15T07:30Z') };

  function createMessage(altitude) {
    return createPositionMessage(
      fix,
      altitude,
      new UnitFormatter('metric', 'en-US'),
      'Europe/Paris',
    );
  }

  it('states the altitude, the accuracy and the time of the fix', () => {
    const lines = createMessage({ altM: 1250, isAltitudeApproximate: false }).split('\n');

    expect(lines.slice(-3)).toEqual([
      'Altitude: 1,250 m',
      'Accuracy: ±5 m',
      'Time of fix: 2026-06-15 09:30 UTC+02:00',
    ]);
  });

  it('marks an approximate altitude', () => {
    expect(createMessage({ altM: 1250, isAltitudeApproximate: true })).toContain('about 1,250 m');
  });
});
