import deburr from 'lodash/deburr';

/**
 * Removes the differences that people do not type in a search: case, accents, character width and
 * the quotation marks that a keyboard substitutes. SQLite's LIKE ignores only ASCII case.
 */
export function foldSearchText(text: string): string {
  // Upper case has one form for σ and ς, and lower case has two.
  return deburr(text.normalize('NFKD')).toUpperCase().replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"');
}
