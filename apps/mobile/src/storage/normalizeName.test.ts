import { normalizeName } from './normalizeName';

it('returns null for a blank name', () => {
  expect(normalizeName(' \n ')).toBeNull();
});

it('replaces control characters and line breaks with one space', () => {
  expect(normalizeName('A & B\u0001\r\n<3 ]]>')).toBe('A & B <3 ]]>');
});

it('keeps an emoji at character 60 whole', () => {
  expect(normalizeName(`${'a'.repeat(59)}🥾b`)).toBe(`${'a'.repeat(59)}🥾`);
});

it.each(['🇦🇹', '👍🏽', '👨‍👩‍👧'])('drops %s when the limit would split it', (emoji) => {
  expect(normalizeName('a'.repeat(59) + emoji)).toBe('a'.repeat(59));
});
