import {getDistanceM} from '@/domain/distance';
import type {Position} from '@/models/Location';

/** GPS drift within this radius does not move the map of a stationary user. */
const STATIONARY_RADIUS_M = 5;

export interface CameraTarget extends Position {
  /** `false` makes the camera jump. */
  isAnimated: boolean;
}

/** `previous` is `null` for the first fix and after a gap. */
export function updateCameraTarget(
  previous: CameraTarget | null,
  position: Position,
  speedMps: number | null,
): CameraTarget {
  const {lat, lon} = position;
  if (previous === null) {
    return {lat, lon, isAnimated: false};
  }
  if (
    speedMps === 0 &&
    getDistanceM(previous, position) <= STATIONARY_RADIUS_M
  ) {
    return {...previous, isAnimated: true};
  }
  // Interpolating the longitude across the antimeridian would circle the globe.
  const crossesAntimeridian = Math.abs(lon - previous.lon) > 180;
  return {lat, lon, isAnimated: !crossesAntimeridian};
}
