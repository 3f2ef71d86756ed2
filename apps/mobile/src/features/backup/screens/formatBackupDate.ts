import { DateTime } from 'luxon';

import type { CoreServices } from '../../../CoreServices';

/** The local date of the Unix time `t`: `Jun 13, 2026`. */
export function formatBackupDate(
  t: number,
  { settings, time }: Pick<CoreServices, 'settings' | 'time'>,
): string {
  const options = { zone: time.timeZone, locale: settings.formatter.locale };
  return DateTime.fromMillis(t, options).toLocaleString(DateTime.DATE_MED);
}
