import * as fc from 'fast-check';
import * as v from 'valibot';

import { DisplayNameInputSchema } from './displayName';

it.each([
  ['  Ana \t María\n', 'Ana María'],
  ['Zoe\u0308', 'Zoë'],
  ['\u202eAna', 'Ana'],
  ['李', '李'],
  ['🥾'.repeat(20), '🥾'.repeat(20)],
])('reads %j as %j', (input, expectedName) => {
  expect(v.parse(DisplayNameInputSchema, input)).toBe(expectedName);
});

it.each(['', ' \n ', '\u200b', 'x'.repeat(21)])(
  'rejects %j and states the allowed length',
  (input) => {
    expect(() => v.parse(DisplayNameInputSchema, input)).toThrow('1–20 characters');
  },
);

it('leaves an accepted name unchanged when it is parsed again', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 22 }), (input) => {
      const result = v.safeParse(DisplayNameInputSchema, input);
      fc.pre(result.success);

      expect(v.parse(DisplayNameInputSchema, result.output)).toBe(result.output);
    }),
    { seed: 1 },
  );
});
