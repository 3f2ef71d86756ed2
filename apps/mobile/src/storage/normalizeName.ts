/** In Unicode code points. */
export const MAX_NAME_LENGTH = 60;

/** A flag, or a character with its combining marks, skin tone and joined emoji. */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*/gu;

/** Returns one line of at most `MAX_NAME_LENGTH`, cut between emoji, or null for a blank name. */
export function normalizeName(text: string): string | null {
  const singleLine = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  let name = '';
  // Hermes has no Intl.Segmenter.
  for (const [grapheme] of singleLine.matchAll(GRAPHEME_PATTERN)) {
    if (Array.from(name + grapheme).length > MAX_NAME_LENGTH) break;
    name += grapheme;
  }
  return name.trimEnd() || null;
}
