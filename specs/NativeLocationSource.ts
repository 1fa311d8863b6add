import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type LocationFix = {
  lat: number;
  lon: number;
  /** Above mean sea level. */
  altitudeM: number | null;
  speedMs: number | null;
  courseDeg: number | null;
  accuracyM: number;
  /** Monotonic milliseconds with no fixed epoch. */
  time: number;
};

type Heading = {
  magneticDeg: number;
  trueDeg: number | null;
  /** 0 (unreliable) to 3 (high). */
  accuracy: number;
};

type LocationAvailability = {
  /** Precise location is granted, and the service's start origin may use it. */
  hasLocationAccess: boolean;
  /** The system's location switch. */
  isLocationEnabled: boolean;
};

/** `OverlayHost.applyNativeState` starts and stops the sensors. */
export interface Spec extends TurboModule {
  /** Kotlin queues availability changes and drops samples until this call. */
  notifyListenersReady(): void;
  hasCompass(): boolean;
  getAvailability(): LocationAvailability;

  readonly onFix: CodegenTypes.EventEmitter<LocationFix>;
  /** Unfiltered, at about 16 Hz. */
  readonly onHeading: CodegenTypes.EventEmitter<Heading>;
  readonly onAvailabilityChanged: CodegenTypes.EventEmitter<LocationAvailability>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LocationSource');
