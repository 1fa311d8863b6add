import {atom} from 'jotai/vanilla';

import type {CompassReading} from '@/domain/tracking/compass';
import {isCompassSelected, resolveDirection} from '@/domain/tracking/direction';
import {createTrackingState} from '@/domain/tracking/trackingState';
import {lastCourseSchema} from '@/models/LastCourse';
import {STORAGE_KEYS} from '@/models/storageKeys';

import {createRecordAtom} from './createRecordAtom';
import {
  hasCompassAtom,
  isScreenOnAtom,
  locationAvailabilityAtom,
} from './device';
import {isServiceRunningAtom, windowFlagsAtom} from './overlay';
import {settingsAtom} from './settings';

export const lastCourseAtom = createRecordAtom(
  STORAGE_KEYS.lastCourse,
  lastCourseSchema,
);

export const trackingStateAtom = atom(createTrackingState(null));

export const compassReadingAtom = atom<CompassReading | null>(null);

/** `live` accepts fixes, `paused` keeps the last fix, and `off` discards it. */
export const trackingModeAtom = atom<'live' | 'paused' | 'off'>(get => {
  const {hasLocationAccess, isLocationEnabled} = get(locationAvailabilityAtom);
  const {isHidden, isPaused} = get(windowFlagsAtom);
  if (
    !get(isServiceRunningAtom) ||
    isHidden ||
    !hasLocationAccess ||
    !isLocationEnabled
  ) {
    return 'off';
  }
  if (isPaused) {
    return 'paused';
  }
  return get(isScreenOnAtom) ? 'live' : 'off';
});

export const hasFreshFixAtom = atom(
  get =>
    get(trackingModeAtom) !== 'off' &&
    get(trackingStateAtom).fixStatus === 'fresh',
);

/** Compass mode falls back to movement on a device without the sensor. */
const directionModeAtom = atom(get => {
  const {directionMode} = get(settingsAtom);
  return directionMode === 'compass' && !get(hasCompassAtom)
    ? 'movement'
    : directionMode;
});

export const isCompassSelectedAtom = atom(
  get =>
    get(hasCompassAtom) &&
    isCompassSelected(get(trackingStateAtom).course, get(directionModeAtom)),
);

export const directionAtom = atom(get =>
  resolveDirection(
    get(trackingStateAtom).course,
    get(isCompassSelectedAtom) ? get(compassReadingAtom) : null,
    get(directionModeAtom),
  ),
);
