import type { Position } from '@hiking/tracker';

export interface RoutePoint extends Position {
  altM: number | null;
}

export type RouteSegments = readonly (readonly RoutePoint[])[];

export interface RouteTotals {
  distanceM: number;
  /** Null when no point has an altitude. */
  ascentM: number | null;
  descentM: number | null;
}

/** The summary of an imported route. */
export interface Route extends RouteTotals {
  /** UUID. */
  id: string;
  name: string;
  importedAt: number;
}
