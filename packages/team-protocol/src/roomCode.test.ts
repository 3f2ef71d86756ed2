import * as fc from 'fast-check';
import * as v from 'valibot';

import { createRoomCode, RoomCodeInputSchema } from './roomCode';

it.each([
  ' abc 234 ',
  'ABC-234',
  'abc–234\n',
  'ＡＢＣ２３４',
  'ABC\u00a0234',
  '\ufeffABC234\u200e',
])('reads %j as ABC234', (input) => {
  expect(v.parse(RoomCodeInputSchema, input)).toBe('ABC234');
});

it.each(['AB1', '', 'ABC23', 'ABC2345', 'ABC230', 'ABC231', 'ÄBC234', 'ßC234'])(
  'rejects %j with "Invalid code"',
  (input) => {
    expect(() => v.parse(RoomCodeInputSchema, input)).toThrow('Invalid code');
  },
);

it('creates valid codes without I and O from any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 6, maxLength: 6 }), (bytes) => {
      expect(createRoomCode(bytes)).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    }),
    { seed: 1 },
  );
});
