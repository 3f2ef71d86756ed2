import type { Footprint } from '../../storage/Footprint';

export type HistoryListItem =
  | { type: 'month'; key: string; date: string }
  | { type: 'footprint'; key: string; footprint: Footprint };

/** A date has one footprint, so each row is a date, and a heading precedes each month. */
export function createListItems(footprints: readonly Footprint[]): HistoryListItem[] {
  return footprints.flatMap((footprint, index): HistoryListItem[] => {
    const row: HistoryListItem = { type: 'footprint', key: footprint.id, footprint };
    const month = footprint.date.slice(0, 'YYYY-MM'.length);
    const continuesMonth = footprints[index - 1]?.date.startsWith(month);
    return continuesMonth ? [row] : [{ type: 'month', key: month, date: footprint.date }, row];
  });
}
