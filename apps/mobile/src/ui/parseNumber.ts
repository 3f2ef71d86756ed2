import { UserFacingError } from './UserFacingError';

/** Arabic-Indic and Persian digits. Each block starts at a multiple of 16. */
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** `5,280`, `1.609,5`: one separator before each group of three digits, then maybe the other. */
const GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
const UNGROUPED_PATTERN = /^[-+]?(?:\d+[.,]?\d*|[.,]\d+)$/;

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[−–]/g, '-')
    .replace(/\u066B/g, '.')
    .replace(/[\s'’\u066C]/g, '');
}

/** Parses a number as people type it in `locale`. Throws a `UserFacingError` when it cannot. */
export function parseNumber(text: string, locale: string): number {
  const normalizedText = normalizeCharacters(text);
  const isUngrouped = UNGROUPED_PATTERN.test(normalizedText);
  const groupSeparator = GROUPED_PATTERN.exec(normalizedText)?.[1];

  if (groupSeparator === undefined) {
    if (!isUngrouped) throw new UserFacingError('Enter a number.');
    return Number(normalizedText.replace(',', '.'));
  }

  // `1.609` matches both patterns. It is read as 1609 only where the locale writes 1609 that way.
  const digits = normalizedText.replaceAll(groupSeparator, '');
  if (isUngrouped && !(1e6).toLocaleString(locale).includes(groupSeparator)) {
    throw new UserFacingError(
      `“${text.trim()}” can be read in two ways. Type ${digits}, or use fewer decimals.`,
    );
  }
  return Number(digits.replace(',', '.'));
}
