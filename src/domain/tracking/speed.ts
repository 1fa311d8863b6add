import {getDistanceM} from '@/domain/distance';
import type {LocationFix} from '@/models/Location';

import {isPlausibleSpeed} from './fixValidation';

export const MIN_MOVING_SPEED_MPS = 0.5;
export const SPEED_HOLD_MS = 5000;

const MIN_DERIVATION_INTERVAL_MS = 500;
const MAX_DERIVATION_INTERVAL_MS = 5000;
const STRICT_ACCURACY_LIMIT_M = 10;
/** Applies when the receiver reports no speeds, so derivation is the only source. */
const RELAXED_ACCURACY_LIMIT_M = 50;

export interface SpeedState {
  /** 0 below `MIN_MOVING_SPEED_MPS`; `null` when unknown. */
  speedMps: number | null;
  /** Time of the last fix with a reported or derived speed. */
  measuredAt: number;
  /** Time of the last fix with a speed from the receiver. */
  reportedAt: number;
}

export const INITIAL_SPEED_STATE: SpeedState = {
  speedMps: null,
  measuredAt: -Infinity,
  reportedAt: -Infinity,
};

export function updateSpeed(
  state: SpeedState,
  previousFix: LocationFix | null,
  fix: LocationFix,
): SpeedState {
  const accuracyLimitM =
    fix.time - state.reportedAt < SPEED_HOLD_MS
      ? STRICT_ACCURACY_LIMIT_M
      : RELAXED_ACCURACY_LIMIT_M;
  const speedMps =
    fix.speedMs ??
    (previousFix && deriveSpeed(previousFix, fix, accuracyLimitM));

  if (speedMps === null) {
    const isHeld = fix.time - state.measuredAt < SPEED_HOLD_MS;
    return isHeld ? state : {...state, speedMps: null};
  }
  return {
    speedMps: speedMps < MIN_MOVING_SPEED_MPS ? 0 : speedMps,
    measuredAt: fix.time,
    reportedAt: fix.speedMs === null ? state.reportedAt : fix.time,
  };
}

/** Returns `null` where position error would dominate the distance. */
function deriveSpeed(
  from: LocationFix,
  to: LocationFix,
  accuracyLimitM: number,
): number | null {
  const intervalMs = to.time - from.time;
  const speedMps = getDistanceM(from, to) / (intervalMs / 1000);
  const isReliable =
    intervalMs >= MIN_DERIVATION_INTERVAL_MS &&
    intervalMs <= MAX_DERIVATION_INTERVAL_MS &&
    from.accuracyM <= accuracyLimitM &&
    to.accuracyM <= accuracyLimitM &&
    isPlausibleSpeed(speedMps);
  return isReliable ? speedMps : null;
}
