import type {LocationFix} from '@/models/Location';
import type {Settings} from '@/models/Settings';

import type {AutoZoomState} from './autoZoom';
import {INITIAL_AUTO_ZOOM_STATE, updateAutoZoom} from './autoZoom';
import type {CameraTarget} from './cameraTarget';
import {updateCameraTarget} from './cameraTarget';
import type {CourseState} from './direction';
import {createCourseState, updateCourse} from './direction';
import {hasValidPositionAndTime, sanitizeFix} from './fixValidation';
import type {SpeedState} from './speed';
import {INITIAL_SPEED_STATE, updateSpeed} from './speed';
import type {SpeedAlertState} from './speedAlert';
import {INITIAL_SPEED_ALERT_STATE, updateSpeedAlert} from './speedAlert';

export const FIX_STALE_TIMEOUT_MS = 5000;

const NOTIFICATION_SPEED_INTERVAL_MS = 3000;
const MIN_CLOCK_RESET_MS = 60_000;

interface SpeedSample {
  speedMps: number | null;
  time: number;
}

export interface TrackingState {
  /** The last accepted fix. */
  fix: LocationFix | null;
  /** `interrupted`: GPS was switched off after `fix` arrived. */
  fixStatus: 'fresh' | 'stale' | 'interrupted';
  speed: SpeedState;
  course: CourseState;
  autoZoom: AutoZoomState;
  speedAlert: SpeedAlertState;
  cameraTarget: CameraTarget | null;
  notificationSpeed: SpeedSample | null;
}

export function createTrackingState(
  lastCourseDeg: number | null,
): TrackingState {
  return {
    fix: null,
    fixStatus: 'interrupted',
    speed: INITIAL_SPEED_STATE,
    course: createCourseState(lastCourseDeg),
    autoZoom: INITIAL_AUTO_ZOOM_STATE,
    speedAlert: INITIAL_SPEED_ALERT_STATE,
    cameraTarget: null,
    notificationSpeed: null,
  };
}

/** Returns `state` itself when `rawFix` is ignored. */
export function applyFix(
  state: TrackingState,
  rawFix: LocationFix,
  settings: Settings,
): TrackingState {
  if (!hasValidPositionAndTime(rawFix) || !isInOrder(state, rawFix.time)) {
    return state;
  }
  const fix = sanitizeFix(rawFix);
  const previousFix = state.fixStatus === 'interrupted' ? null : state.fix;
  const previousTarget =
    state.fixStatus === 'fresh' ? state.cameraTarget : null;
  const speed = updateSpeed(state.speed, previousFix, fix);
  const {speedMps} = speed;
  return {
    fix,
    fixStatus: 'fresh',
    speed,
    course: updateCourse(
      state.course,
      fix,
      speedMps ?? 0,
      settings.directionMode,
    ),
    autoZoom: updateAutoZoom(
      state.autoZoom,
      speedMps,
      fix.time,
      settings.zoomHysteresis,
    ),
    speedAlert: updateSpeedAlert(
      state.speedAlert,
      speedMps,
      fix.time,
      settings.speedAlertThresholdMps,
    ),
    cameraTarget: updateCameraTarget(previousTarget, fix, speedMps),
    notificationSpeed: sampleSpeed(state.notificationSpeed, speedMps, fix.time),
  };
}

/** Keeps what the map needs to stay in position, and cancels the pending holds. */
export function expireFix(
  state: TrackingState,
  fixStatus: 'stale' | 'interrupted',
): TrackingState {
  return {
    ...state,
    fixStatus,
    speed: INITIAL_SPEED_STATE,
    autoZoom: {...state.autoZoom, pending: null},
    speedAlert: {...state.speedAlert, exceededAt: null},
    notificationSpeed: null,
  };
}

export function expireSpeed(state: TrackingState): TrackingState {
  return {...state, speed: {...state.speed, speedMps: null}};
}

function isInOrder({fix, fixStatus}: TrackingState, time: number): boolean {
  if (fix === null || time > fix.time) {
    return true;
  }
  // Otherwise one fix with a far-future time would block all later fixes.
  return fixStatus !== 'fresh' && fix.time - time > MIN_CLOCK_RESET_MS;
}

/** Sampling by fix time limits the notification rate without a timer. */
function sampleSpeed(
  previous: SpeedSample | null,
  speedMps: number | null,
  time: number,
): SpeedSample {
  return previous && time - previous.time < NOTIFICATION_SPEED_INTERVAL_MS
    ? previous
    : {speedMps, time};
}
