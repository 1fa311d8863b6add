import {clampNumber} from '@/domain/math';
import type {CameraTarget} from '@/domain/tracking/cameraTarget';
import {COMPASS_UPDATE_INTERVAL_MS} from '@/domain/tracking/compass';
import type {Direction} from '@/domain/tracking/direction';

import type {MapCamera} from './MapViewProps';

const FIX_INTERVAL_MS = 1000;
const MAX_MERCATOR_LATITUDE = 85.051;

/** `zoom` is for 256 px tiles; MapLibre's 512 px tiles are one level closer. */
export function createMapCamera(
  target: CameraTarget,
  zoom: number,
  direction: Direction | null,
  isNorthUp: boolean,
): MapCamera {
  const rotation = isNorthUp ? null : direction;
  // Each update replaces the running transition, so it must end before the next.
  const updateIntervalMs =
    rotation?.source === 'compass'
      ? COMPASS_UPDATE_INTERVAL_MS
      : FIX_INTERVAL_MS;
  return {
    center: [
      target.lon,
      clampNumber(target.lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE),
    ],
    zoom: zoom - 1,
    bearing: rotation?.degrees ?? 0,
    durationMs: target.isAnimated ? updateIntervalMs : 0,
  };
}

/** Ignores `durationMs`, which alone moves nothing. */
export function isSameView(a: MapCamera | null, b: MapCamera | null): boolean {
  return (
    a?.center[0] === b?.center[0] &&
    a?.center[1] === b?.center[1] &&
    a?.zoom === b?.zoom &&
    a?.bearing === b?.bearing
  );
}
