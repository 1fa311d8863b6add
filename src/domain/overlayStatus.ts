import type {LocationAvailability} from '@/models/Location';

export type LocationStatus = 'locationDenied' | 'locationOff';
export type MapStatus = 'mapUnavailable' | 'noMap';
export type BadgeStatus = 'paused' | 'searchingGps' | MapStatus;
export type OverlayStatus = LocationStatus | BadgeStatus;

export const OVERLAY_STATUS_LABELS: Record<OverlayStatus, string> = {
  locationDenied: 'Location needed',
  locationOff: 'Location is off',
  paused: 'Paused',
  searchingGps: 'Searching GPS',
  mapUnavailable: 'Map unavailable',
  noMap: 'No map',
};

interface OverlayStatusInput extends LocationAvailability {
  isPaused: boolean;
  hasFreshFix: boolean;
  mapStatus: MapStatus | null;
}

/** Returns the status with the highest priority; the overlay shows only one. */
export function resolveOverlayStatus(
  input: OverlayStatusInput,
): OverlayStatus | null {
  if (!input.hasLocationAccess) {
    return 'locationDenied';
  }
  if (!input.isLocationEnabled) {
    return 'locationOff';
  }
  if (input.isPaused) {
    return 'paused';
  }
  return input.hasFreshFix ? input.mapStatus : 'searchingGps';
}

export function isLocationStatus(
  status: OverlayStatus | null,
): status is LocationStatus {
  return status === 'locationDenied' || status === 'locationOff';
}

export const LOCATION_BANNER_HEIGHT = 52;
export const STATUS_BADGE_HEIGHT = 24;

export function getStatusHeight(status: OverlayStatus | null): number {
  if (status === null) {
    return 0;
  }
  return isLocationStatus(status)
    ? LOCATION_BANNER_HEIGHT
    : STATUS_BADGE_HEIGHT;
}
