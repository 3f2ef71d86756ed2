import { MINUTE_MS, SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import type { LocationEvent } from '../TrackerEvent';
import type { MeasuredFix } from './MeasuredFix';

/** Tolerates a small difference between satellite time and the phone's clock. */
const MAX_FUTURE_MS = 30 * SECOND_MS;
/** An older fix is either part of a late batch or cached from before the run. */
const MAX_FRESH_AGE_MS = 30 * SECOND_MS;
/** An old fix that follows the previous fix within this time is part of a late batch. */
const MAX_BATCH_INTERVAL_MS = MINUTE_MS;
/** A sprint from standstill. */
const SPEED_MARGIN_MPS = 10;
/** A car that pulls away briskly. */
const MAX_ACCELERATION_MPS2 = 3;
/** Bounds the speed that a vehicle can gain unobserved between two fixes. */
const MAX_SPEED_GAIN_MPS = 40;
/** An airliner. */
const MAX_SPEED_MPS = 350;
/** Multipath outliers last a few fixes. More fixes at a new position show a real jump. */
const JUMP_FIX_COUNT = 5;

export interface FixValidation {
  /** When logging or the event stream last started. */
  runStartedAt: number;
  lastFix: MeasuredFix | null;
  /** The speed between the last two fixes, for receivers that report none. */
  impliedSpeedMps: number;
  jump: { lastFix: MeasuredFix; fixCount: number } | null;
}

export function createFixValidation(): FixValidation {
  return { runStartedAt: 0, lastFix: null, impliedSpeedMps: 0, jump: null };
}

/** Returns null when `event` has no valid position or no `hAccM`. */
export function parseFix(event: LocationEvent, measuredAt: number): MeasuredFix | null {
  const { lat, lon, hAccM, speedMps } = event;
  const isValidPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  if (!isValidPosition || hAccM === null || !(hAccM > 0 && hAccM < Infinity)) return null;
  const isValidSpeed = speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS;
  return { lat, lon, hAccM, measuredAt, speedMps: isValidSpeed ? speedMps : null };
}

/** `jumped` accepts a fix that does not connect to the previous one. */
export function validateFix(
  validation: FixValidation,
  fix: MeasuredFix,
  now: number,
): 'accepted' | 'jumped' | 'rejected' {
  if (!hasPlausibleTime(validation, fix, now)) return 'rejected';

  const { lastFix, jump } = validation;
  const speedMps = lastFix ? computeMinSpeedMps(lastFix, fix) : 0;
  if (!lastFix || speedMps <= computeSpeedLimitMps(lastFix, fix, validation.impliedSpeedMps)) {
    acceptFix(validation, fix, speedMps);
    return 'accepted';
  }

  const jumpSpeedMps = jump ? computeMinSpeedMps(jump.lastFix, fix) : 0;
  const fixCount = jump && jumpSpeedMps <= MAX_SPEED_MPS ? jump.fixCount + 1 : 1;
  if (fixCount < JUMP_FIX_COUNT) {
    validation.jump = { lastFix: fix, fixCount };
    return 'rejected';
  }
  acceptFix(validation, fix, jumpSpeedMps);
  return 'jumped';
}

function hasPlausibleTime(validation: FixValidation, fix: MeasuredFix, now: number): boolean {
  const previousFix = validation.jump?.lastFix ?? validation.lastFix;
  const intervalMs = previousFix ? fix.measuredAt - previousFix.measuredAt : Infinity;
  const ageMs = now - fix.measuredAt;
  if (intervalMs <= 0 || ageMs < -MAX_FUTURE_MS) return false;
  return (
    ageMs <= MAX_FRESH_AGE_MS ||
    fix.measuredAt >= validation.runStartedAt ||
    intervalMs <= MAX_BATCH_INTERVAL_MS
  );
}

/** Returns the lowest speed that explains both fixes within their accuracy. */
function computeMinSpeedMps(from: MeasuredFix, to: MeasuredFix): number {
  const distanceM = Math.max(0, estimateDistanceM(from, to) - from.hAccM - to.hAccM);
  return (distanceM * SECOND_MS) / (to.measuredAt - from.measuredAt);
}

function computeSpeedLimitMps(from: MeasuredFix, to: MeasuredFix, impliedSpeedMps: number): number {
  const intervalS = (to.measuredAt - from.measuredAt) / SECOND_MS;
  const knownSpeedMps = Math.max(impliedSpeedMps, from.speedMps ?? 0, to.speedMps ?? 0);
  const speedGainMps = Math.min(MAX_ACCELERATION_MPS2 * intervalS, MAX_SPEED_GAIN_MPS);
  return knownSpeedMps + SPEED_MARGIN_MPS + speedGainMps;
}

function acceptFix(validation: FixValidation, fix: MeasuredFix, speedMps: number): void {
  validation.lastFix = fix;
  validation.impliedSpeedMps = speedMps;
  validation.jump = null;
}
