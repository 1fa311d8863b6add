import type {LocationFix} from '@/models/Location';

import {ClosedPath} from './ClosedPath';
import {type Coordinate, ruler} from './geometry';

export interface Leg {
  route: Coordinate[];
  cruiseSpeedKmh: number;
  /** How long the car stands before it starts this leg. */
  stopDurationS?: number;
}

interface MotionState {
  distanceM: number;
  speedMs: number;
}

interface ProfilePoint extends MotionState {
  stopDurationS: number;
}

interface Keyframe extends MotionState {
  timeS: number;
}

const PROFILE_STEP_M = 4;
// In m/s².
const ACCELERATION = 1.8;
const DECELERATION = 2.2;
const LATERAL_ACCELERATION = 4;

const MEAN_ALTITUDE_M = 347;
const ALTITUDE_AMPLITUDE_M = 3;
const ACCURACY_M = 4;

/** The highest speed at each point that its leg and its curve allow. */
function createSpeedLimits(legs: Leg[], path: ClosedPath): ProfilePoint[] {
  const points: ProfilePoint[] = [];
  let legStartM = 0;
  for (const {route, cruiseSpeedKmh, stopDurationS} of legs) {
    const legLengthM = ruler.lineDistance(route);
    for (let offsetM = 0; offsetM < legLengthM; offsetM += PROFILE_STEP_M) {
      const distanceM = legStartM + offsetM;
      const curveSpeedMs = Math.sqrt(
        LATERAL_ACCELERATION * path.getTurnRadiusM(distanceM),
      );
      const speedMs = Math.min(cruiseSpeedKmh / 3.6, curveSpeedMs);
      points.push(
        offsetM === 0 && stopDurationS
          ? {distanceM, speedMs: 0, stopDurationS}
          : {distanceM, speedMs, stopDurationS: 0},
      );
    }
    legStartM += legLengthM;
  }
  return [...points, {...points[0], distanceM: legStartM, stopDurationS: 0}];
}

/** Lowers, in place, each speed that is unreachable from the preceding point. */
function limitAcceleration(points: ProfilePoint[], acceleration: number): void {
  for (let index = 1; index < points.length; index++) {
    const previous = points[index - 1];
    const point = points[index];
    const stepM = Math.abs(point.distanceM - previous.distanceM);
    point.speedMs = Math.min(
      point.speedMs,
      Math.sqrt(previous.speedMs ** 2 + 2 * acceleration * stepM),
    );
  }
}

function createKeyframes(points: ProfilePoint[]): Keyframe[] {
  const keyframes: Keyframe[] = [];
  let timeS = 0;
  points.forEach(({distanceM, speedMs, stopDurationS}, index) => {
    if (index > 0) {
      const previous = points[index - 1];
      timeS +=
        (distanceM - previous.distanceM) / ((speedMs + previous.speedMs) / 2);
    }
    keyframes.push({distanceM, speedMs, timeS});
    if (stopDurationS > 0) {
      timeS += stopDurationS;
      keyframes.push({distanceM, speedMs, timeS});
    }
  });
  return keyframes;
}

/** The acceleration is constant between two keyframes. */
function interpolateMotion(keyframes: Keyframe[], timeS: number): MotionState {
  const nextIndex = keyframes.findIndex(keyframe => keyframe.timeS > timeS);
  const previous = keyframes[nextIndex - 1];
  const next = keyframes[nextIndex];
  const elapsedS = timeS - previous.timeS;
  const acceleration =
    (next.speedMs - previous.speedMs) / (next.timeS - previous.timeS);
  const speedMs = previous.speedMs + acceleration * elapsedS;
  return {
    speedMs,
    distanceM:
      previous.distanceM + ((previous.speedMs + speedMs) / 2) * elapsedS,
  };
}

/** Returns one fix per second for one lap. `legs` must form a closed loop. */
export function simulateDrive(legs: Leg[]): LocationFix[] {
  const path = new ClosedPath(legs.flatMap(leg => leg.route));
  const points = createSpeedLimits(legs, path);
  limitAcceleration(points, ACCELERATION);
  limitAcceleration(points.toReversed(), DECELERATION);
  const keyframes = createKeyframes(points);

  // Rounding the lap to whole seconds lets it repeat without a jump.
  const lapDurationS = keyframes[keyframes.length - 1].timeS;
  const fixCount = Math.round(lapDurationS);

  return Array.from({length: fixCount}, (_, index) => {
    const {distanceM, speedMs} = interpolateMotion(
      keyframes,
      (index / fixCount) * lapDurationS,
    );
    const [lon, lat] = path.getCoordinate(distanceM);
    const lapPhase = (2 * Math.PI * distanceM) / path.lengthM;
    return {
      lat,
      lon,
      altitudeM:
        MEAN_ALTITUDE_M + ALTITUDE_AMPLITUDE_M * Math.sin(lapPhase) ** 3,
      speedMs,
      courseDeg: path.getCourseDeg(distanceM),
      accuracyM: ACCURACY_M,
      time: index * 1000,
    };
  });
}
