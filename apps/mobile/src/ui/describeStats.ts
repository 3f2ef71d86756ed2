import type { Stat } from './StatGrid';

/** The text that a screen reader speaks for `stats`. */
export function describeStats(stats: readonly Stat[]): string {
  return stats.map(({ label, value }) => `${label}: ${value}`).join(', ');
}
