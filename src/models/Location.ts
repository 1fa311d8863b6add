export interface Position {
  lat: number;
  lon: number;
}

export interface LocationFix extends Position {
  /** Above mean sea level. */
  altitudeM: number | null;
  /** In metres per second. */
  speedMs: number | null;
  courseDeg: number | null;
  accuracyM: number;
  /** Monotonic milliseconds with no fixed epoch; not comparable to `Date.now()`. */
  time: number;
}

export interface Heading {
  magneticDeg: number;
  trueDeg: number | null;
  /** 0 (unreliable) to 3 (high). */
  accuracy: number;
}

export interface LocationAvailability {
  /** Precise location is granted, and the service's start origin may use it. */
  hasLocationAccess: boolean;
  /** The system's location switch. */
  isLocationEnabled: boolean;
}
