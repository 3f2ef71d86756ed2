import type { Fix, TrackerSnapshot } from '@hiking/tracker';
import { DateTime } from 'luxon';

import type { UnitFormatter } from '../../../ui/UnitFormatter';
import { formatAccuracy } from './formatAccuracy';
import { listCoordinateFormats } from './listCoordinateFormats';

type Altitude = Pick<TrackerSnapshot, 'altM' | 'isAltitudeApproximate'>;

/** States the time of the fix instead of its age, because a message can be delivered hours later. */
export function createPositionMessage(
  fix: Fix,
  { altM, isAltitudeApproximate }: Altitude,
  formatter: UnitFormatter,
  timeZone: string,
): string {
  const fixTime = DateTime.fromMillis(fix.t, { zone: timeZone, locale: 'en-US' });
  const altitude = `${isAltitudeApproximate ? 'about ' : ''}${formatter.formatAltitude(altM)}`;
  return [
    'My position (WGS 84)',
    ...listCoordinateFormats(fix).map(({ name, text }) => `${name}: ${text}`),
    `Altitude: ${altM === null ? 'unknown' : altitude}`,
    `Accuracy: ${formatAccuracy(fix, formatter)}`,
    `Time of fix: ${fixTime.toFormat("yyyy-MM-dd HH:mm 'UTC'ZZ")}`,
  ].join('\n');
}
