import { isInRange } from '@hiking/tracker';

import { parseNumber } from '../../ui/parseNumber';
import { METERS_PER_FOOT, type UnitFormatter } from '../../ui/UnitFormatter';
import { UserFacingError } from '../../ui/UserFacingError';

const UNIT_SUFFIX_PATTERN = /(m|ft)\s*$/i;

/** Parses a length in the user's units, unless `text` ends in `m` or `ft`. */
export function parseLengthM(
  text: string,
  formatter: UnitFormatter,
  rangeM: { min: number; max: number },
): number {
  const symbol = UNIT_SUFFIX_PATTERN.exec(text)?.[1]?.toLowerCase() ?? formatter.shortUnit.symbol;
  const value = parseNumber(text.replace(UNIT_SUFFIX_PATTERN, ''), formatter.locale);
  const lengthM = symbol === 'ft' ? value * METERS_PER_FOOT : value;
  if (!isInRange(lengthM, rangeM)) {
    throw new UserFacingError(
      `Enter a value from ${formatter.formatAltitude(rangeM.min)} to ${formatter.formatAltitude(rangeM.max)}.`,
    );
  }
  return lengthM;
}
