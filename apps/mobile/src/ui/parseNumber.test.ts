import * as fc from 'fast-check';

import { parseNumber } from './parseNumber';

it.each([
  ['5,280', 'en-US', 5280],
  ['5,280.5', 'en-US', 5280.5],
  ['1609,5', 'de-DE', 1609.5],
  ['1609,5', 'en-US', 1609.5],
  ['1609.5', 'de-DE', 1609.5],
  ['1.609', 'de-DE', 1609],
  ['1 609', 'fr-FR', 1609],
  ['1’609', 'de-CH', 1609],
  ['0.125', 'en-US', 0.125],
  [' −86 ', 'en-US', -86],
  ['۱۶۰۹٫۵', 'fa-IR', 1609.5],
  ['１６０９', 'ja-JP', 1609],
])('parses "%s" in %s as %d', (text, locale, expectedValue) => {
  expect(parseNumber(text, locale)).toBe(expectedValue);
});

it.each([
  ['1.609', 'en-US'],
  ['1,609', 'de-DE'],
])('reports "%s" in %s as ambiguous', (text, locale) => {
  expect(() => parseNumber(text, locale)).toThrow('can be read in two ways. Type 1609');
});

it.each(['', '-', 'high', '1e3', '0x10', '1,2,3', '1.2.3', 'Infinity'])('rejects "%s"', (text) => {
  expect(() => parseNumber(text, 'en-US')).toThrow('Enter a number.');
});

it('parses every altitude as its locale formats it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'sv-SE', 'pt-BR');
  const property = fc.property(
    fc.integer({ min: -9000, max: 300_000 }),
    locales,
    (tenths, locale) => {
      expect(parseNumber((tenths / 10).toLocaleString(locale), locale)).toBe(tenths / 10);
    },
  );

  fc.assert(property, { seed: 1 });
});
