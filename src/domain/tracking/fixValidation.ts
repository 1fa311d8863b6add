import {normalizeDegrees} from '@/domain/math';
import type {LocationFix} from '@/models/Location';

// Beyond what a civil receiver reports, so a larger value is corrupt.
const MAX_SPEED_MPS = 600;
const MAX_ALTITUDE_M = 30_000;

export function isPlausibleSpeed(speedMps: number | null): boolean {
  return speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS;
}

/** Each comparison is false for NaN. */
export function hasValidPositionAndTime(fix: LocationFix): boolean {
  return (
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    Number.isFinite(fix.time)
  );
}

/** Replaces each invalid optional field with `null`. */
export function sanitizeFix(fix: LocationFix): LocationFix {
  const {speedMs, altitudeM, courseDeg} = fix;
  const hasAltitude =
    altitudeM !== null && Math.abs(altitudeM) <= MAX_ALTITUDE_M;
  const hasCourse = courseDeg !== null && Number.isFinite(courseDeg);
  return {
    ...fix,
    speedMs: isPlausibleSpeed(speedMs) ? speedMs : null,
    altitudeM: hasAltitude ? altitudeM : null,
    courseDeg: hasCourse ? normalizeDegrees(courseDeg) : null,
  };
}
