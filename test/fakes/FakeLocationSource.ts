import type {
  Heading,
  LocationAvailability,
  LocationFix,
} from '@/models/Location';
import type {LocationListener, LocationSource} from '@/services/LocationSource';
import type {Permissions} from '@/services/Permissions';

export class FakeLocationSource implements LocationSource {
  isCompassPresent = true;

  private availabilityOverrides: Partial<LocationAvailability> = {};
  private listener: LocationListener | null = null;

  constructor(private readonly permissions: Permissions) {}

  subscribe(listener: LocationListener): void {
    this.listener = listener;
  }

  hasCompass(): boolean {
    return this.isCompassPresent;
  }

  getAvailability(): LocationAvailability {
    return {
      hasLocationAccess: this.permissions.getGrants().preciseLocation,
      isLocationEnabled: true,
      ...this.availabilityOverrides,
    };
  }

  emitFix(fix: LocationFix): void {
    this.listener?.onFix(fix);
  }

  emitHeading(heading: Heading): void {
    this.listener?.onHeading(heading);
  }

  /** `overrides` replaces the previous overrides. */
  emitAvailability(overrides: Partial<LocationAvailability>): void {
    this.availabilityOverrides = overrides;
    this.listener?.onAvailabilityChanged(this.getAvailability());
  }
}
