import type { Fix } from '@hiking/tracker';

import { NO_VALUE, type UnitFormatter } from '../../../ui/UnitFormatter';

export function formatAccuracy(fix: Fix | null, formatter: UnitFormatter): string {
  return fix ? `±${formatter.formatDistance(fix.hAccM)}` : NO_VALUE;
}
