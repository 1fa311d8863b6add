import type {StyleSpecification} from '@maplibre/maplibre-react-native';

import type {MapSourceId} from '@/models/Configuration';

export const MAP_MAX_FRAMES_PER_SECOND = 30;

export interface MapCamera {
  center: [lon: number, lat: number];
  /** A MapLibre zoom level, for 512 px tiles. */
  zoom: number;
  bearing: number;
  /** Duration of the linear transition to this camera; 0 jumps. */
  durationMs: number;
}

/** Carries no URL or message, because those contain the map key and the position. */
export interface MapLoadError {
  resource: 'source' | 'tile';
  sourceId: MapSourceId;
  httpStatus: number | null;
}

export interface MapViewProps {
  /** Its source ids are `MapSourceId` values. */
  mapStyle: StyleSpecification;
  camera: MapCamera;
  onLoadError(error: MapLoadError): void;
}
