/** `min` wins when it exceeds `max`. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export function getAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}
