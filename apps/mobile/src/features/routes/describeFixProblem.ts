import type { CoreServices } from '../../CoreServices';
import { formatAge } from '../../ui/formatTime';
import { getCurrentFix, MAX_H_ACC_M } from './getCurrentFix';

/** Says why distances from the hiker are missing or outdated. Null while the fix is current. */
export function describeFixProblem(
  services: Pick<CoreServices, 'time' | 'tracking'>,
): string | null {
  const { lastFix } = services.tracking;
  if (!lastFix || lastFix.hAccM > MAX_H_ACC_M) return 'Waiting for GPS';
  if (getCurrentFix(services)) return null;
  return `Position from ${formatAge(services.time.nowMs - lastFix.receivedAt)}`;
}
