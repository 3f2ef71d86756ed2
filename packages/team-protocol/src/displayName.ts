import * as v from 'valibot';

/** Control characters, and the bidirectional overrides that would reorder surrounding text. */
const CONTROL_CHARACTERS = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;

/** Excludes spaces and zero-width characters, which alone would leave a member without a label. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

const LENGTH_MESSAGE = 'Enter a name of 1–20 characters';

/** The length is counted in code points, because Hermes has no `Intl.Segmenter`. */
export const DisplayNameSchema = v.pipe(
  v.string(),
  v.regex(/^\S.{0,19}$/u, LENGTH_MESSAGE),
  v.regex(VISIBLE_CHARACTER, LENGTH_MESSAGE),
  v.check((name) => name.search(CONTROL_CHARACTERS) === -1),
);

/** A display name as typed or pasted. */
export const DisplayNameInputSchema = v.pipe(
  v.string(),
  v.normalize('NFC'),
  v.transform((text) => text.replace(CONTROL_CHARACTERS, ' ').replace(/\s+/g, ' ').trim()),
  DisplayNameSchema,
);
