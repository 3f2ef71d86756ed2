import { DateTime } from 'luxon';

/** A local date with its time range, which keeps luxon out of the work per sample. */
export interface LocalDay {
  date: string;
  startT: number;
  /** Excluded. */
  endT: number;
}

export function computeLocalDay(t: number, timeZone: string): LocalDay {
  const dateTime = convertToLocalTime(t, timeZone);
  return {
    date: dateTime.toISODate(),
    startT: dateTime.startOf('day').toMillis(),
    endT: dateTime.endOf('day').toMillis() + 1,
  };
}

export function computeUtcOffsetMin(t: number, timeZone: string): number {
  return convertToLocalTime(t, timeZone).offset;
}

/** Uses the system's zone when the runtime does not know `timeZone`, so that recording continues. */
function convertToLocalTime(t: number, timeZone: string): DateTime<true> {
  const zonedTime = DateTime.fromMillis(t, { zone: timeZone });
  const dateTime = zonedTime.isValid ? zonedTime : DateTime.fromMillis(t);
  if (!dateTime.isValid) throw new RangeError(`t must be a Unix time in ms, got ${t}`);
  return dateTime;
}
