import type {Entitlement} from '@/models/Entitlement';
import type {Heading, LocationFix} from '@/models/Location';
import type {ServiceState} from '@/models/ServiceState';
import type {Settings} from '@/models/Settings';
import {DEFAULT_SETTINGS} from '@/models/Settings';
import type {WindowState} from '@/models/WindowState';

/** Keyed by storage key. */
export interface StoredRecords {
  settings?: Partial<Settings>;
  windowState?: Partial<WindowState>;
  serviceState?: Partial<ServiceState>;
  entitlement?: Partial<Entitlement>;
  lastCourse?: {courseDeg: number};
  setupState?: {isCompleted: boolean};
}

export const METRES_PER_LATITUDE_DEGREE = 111_195;

/** By default 72 km/h towards the north-east, on a bridge in the dev map. */
export function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lat: 51.15323,
    lon: 71.43024,
    altitudeM: 347,
    speedMs: 20,
    courseDeg: 42,
    accuracyM: 5,
    time: 0,
    ...overrides,
  };
}

export function createHeading(
  magneticDeg: number,
  overrides: Partial<Heading> = {},
): Heading {
  return {magneticDeg, trueDeg: null, accuracy: 3, ...overrides};
}

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return {...DEFAULT_SETTINGS, ...overrides};
}

export function convertKmhToMps(speedKmh: number): number {
  return speedKmh / 3.6;
}
