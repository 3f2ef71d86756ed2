import { FLOOR_HEIGHT_RANGE_M, isInRange } from '@hiking/tracker';

import { parseNumber } from '../../ui/parseNumber';
import type { UnitFormatter } from '../../ui/UnitFormatter';
import { UserFacingError } from '../../ui/UserFacingError';

/** Parses a floor number that divides `climbM` into floors of a plausible height. */
export function parseFloor(text: string, climbM: number, formatter: UnitFormatter): number {
  const floor = parseNumber(text, formatter.locale);
  if (!Number.isInteger(floor) || floor === 0) {
    throw new UserFacingError('Enter a whole number other than 0, such as 3 or -1.');
  }
  if (!isInRange(climbM / floor, FLOOR_HEIGHT_RANGE_M)) {
    throw new UserFacingError(
      `That floor does not fit your climb of ${formatter.formatAltitude(climbM)}.`,
    );
  }
  return floor;
}
