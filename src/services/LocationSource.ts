import type {
  Heading,
  LocationAvailability,
  LocationFix,
} from '@/models/Location';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  onHeading(heading: Heading): void;
  onAvailabilityChanged(availability: LocationAvailability): void;
}

/** `OverlayHost.applyNativeState` starts and stops the sensors. */
export interface LocationSource {
  subscribe(listener: LocationListener): void;
  hasCompass(): boolean;
  getAvailability(): LocationAvailability;
}
