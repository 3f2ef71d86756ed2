import { isInRange, STATIONARY_TIMEOUT_RANGE_MIN } from '@hiking/tracker';

import { parseNumber } from '../../ui/parseNumber';
import { UserFacingError } from '../../ui/UserFacingError';

export function parseStationaryTimeoutMin(text: string, locale: string): number {
  const timeoutMin = parseNumber(text, locale);
  if (!Number.isInteger(timeoutMin) || !isInRange(timeoutMin, STATIONARY_TIMEOUT_RANGE_MIN)) {
    const { min, max } = STATIONARY_TIMEOUT_RANGE_MIN;
    throw new UserFacingError(`Enter a whole number from ${min} to ${max}.`);
  }
  return timeoutMin;
}
