import {getAngleDifference, normalizeDegrees} from '@/domain/math';
import type {Heading} from '@/models/Location';

export const COMPASS_UPDATE_INTERVAL_MS = 200;

const LOW_PASS_ALPHA = 0.2;
const MIN_ACCURATE_LEVEL = 2;
/** Measured from the displayed whole degree. The excess over 0.5 absorbs sensor noise. */
const DEADBAND_DEG = 0.95;

export interface CompassReading {
  degrees: number;
  isAccurate: boolean;
}

/** Applies one low-pass step. A sample with no finite angle is ignored. */
export function filterHeading(
  previous: CompassReading | null,
  heading: Heading,
): CompassReading | null {
  const {trueDeg, magneticDeg, accuracy} = heading;
  const sampleDeg =
    trueDeg !== null && Number.isFinite(trueDeg) ? trueDeg : magneticDeg;
  if (!Number.isFinite(sampleDeg)) {
    return previous;
  }
  const degrees = previous
    ? previous.degrees +
      LOW_PASS_ALPHA * getAngleDifference(previous.degrees, sampleDeg)
    : sampleDeg;
  return {
    degrees: normalizeDegrees(degrees),
    isAccurate: accuracy >= MIN_ACCURATE_LEVEL,
  };
}

export function isSignificantChange(
  displayed: CompassReading | null,
  reading: CompassReading,
): boolean {
  return (
    displayed === null ||
    displayed.isAccurate !== reading.isAccurate ||
    Math.abs(
      getAngleDifference(Math.round(displayed.degrees), reading.degrees),
    ) >= DEADBAND_DEG
  );
}
