import type { UnitFormatter } from '../../ui/UnitFormatter';
import type { Guidance } from './guidance/computeGuidance';

export const PHASE_LABELS: Record<Guidance['phase'], string> = {
  approaching: 'To the route',
  onRoute: 'On route',
  offRoute: 'Off route',
  arrived: 'Arrived',
};

/** `On route`, or for example `Off route · 80 m`. */
export function describeGuidance({ phase, offsetM }: Guidance, formatter: UnitFormatter): string {
  const isAwayFromRoute = phase === 'approaching' || phase === 'offRoute';
  const label = PHASE_LABELS[phase];
  return isAwayFromRoute ? `${label} · ${formatter.formatDistance(offsetM)}` : label;
}
