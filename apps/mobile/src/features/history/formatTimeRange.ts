import { formatClockTime } from '../../ui/formatTime';

/** `9:10 AM – 3:42 PM`, at the offset where the footprint was recorded. */
export function formatTimeRange(
  { startedAt, endedAt }: { startedAt: number; endedAt: number },
  utcOffsetMin: number,
  locale: string,
): string {
  return [startedAt, endedAt].map((t) => formatClockTime(t, utcOffsetMin, locale)).join(' – ');
}
