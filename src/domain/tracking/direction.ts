import {convertToMps} from '@/domain/units';
import type {LocationFix} from '@/models/Location';
import type {Settings} from '@/models/Settings';

import type {CompassReading} from './compass';
import {MIN_MOVING_SPEED_MPS} from './speed';

type DirectionMode = Settings['directionMode'];

const MIN_COURSE_SPEED_MPS = 1.5;
/** Above this speed the phone is assumed to be in a vehicle, which deflects the compass. */
const VEHICLE_SPEED_MPS = convertToMps(15, 'kmh');
const VEHICLE_TIMEOUT_MS = 120_000;

export interface CourseState {
  courseDeg: number | null;
  /** `courseDeg` is from an earlier fix. */
  isHeld: boolean;
  /** Time of the last fix above `VEHICLE_SPEED_MPS`. */
  vehicleSpeedAt: number;
  isStationaryOutsideVehicle: boolean;
}

export interface Direction {
  degrees: number;
  source: 'compass' | 'course';
  /** A held course or an inaccurate compass reading. */
  isUncertain: boolean;
}

export function createCourseState(courseDeg: number | null): CourseState {
  return {
    courseDeg,
    isHeld: true,
    vehicleSpeedAt: -Infinity,
    isStationaryOutsideVehicle: false,
  };
}

export function updateCourse(
  state: CourseState,
  fix: LocationFix,
  speedMps: number,
  mode: DirectionMode,
): CourseState {
  const minSpeedMps =
    mode === 'auto' ? MIN_MOVING_SPEED_MPS : MIN_COURSE_SPEED_MPS;
  const isHeld = fix.courseDeg === null || speedMps < minSpeedMps;
  const vehicleSpeedAt =
    speedMps > VEHICLE_SPEED_MPS ? fix.time : state.vehicleSpeedAt;
  return {
    courseDeg: isHeld ? state.courseDeg : fix.courseDeg,
    isHeld,
    vehicleSpeedAt,
    isStationaryOutsideVehicle:
      speedMps < MIN_MOVING_SPEED_MPS &&
      fix.time - vehicleSpeedAt > VEHICLE_TIMEOUT_MS,
  };
}

export function isCompassSelected(
  course: CourseState,
  mode: DirectionMode,
): boolean {
  return (
    mode === 'compass' || (mode === 'auto' && course.isStationaryOutsideVehicle)
  );
}

/** `compass` is `null` unless the compass is selected and has a reading. */
export function resolveDirection(
  course: CourseState,
  compass: CompassReading | null,
  mode: DirectionMode,
): Direction | null {
  if (compass && (mode === 'compass' || compass.isAccurate)) {
    return {
      degrees: compass.degrees,
      source: 'compass',
      isUncertain: !compass.isAccurate,
    };
  }
  if (mode === 'compass' || course.courseDeg === null) {
    return null;
  }
  return {
    degrees: course.courseDeg,
    source: 'course',
    isUncertain: course.isHeld,
  };
}
