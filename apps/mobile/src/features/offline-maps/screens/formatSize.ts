import type { UnitFormatter } from '../../../ui/UnitFormatter';

/** Rounds up to whole megabytes: `24 MB`. */
export function formatSize(sizeBytes: number, formatter: UnitFormatter): string {
  return `${formatter.formatNumber(Math.max(1, Math.ceil(sizeBytes / 1e6)))} MB`;
}
