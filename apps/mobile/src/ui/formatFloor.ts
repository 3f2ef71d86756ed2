import { NO_VALUE } from './UnitFormatter';

/** Formats a floor relative to the entry floor: `+1`, `0` or `−2`. */
export function formatFloor(floor: number | null): string {
  if (floor === null) return NO_VALUE;
  if (floor === 0) return '0';
  return floor > 0 ? `+${floor}` : `−${-floor}`;
}
