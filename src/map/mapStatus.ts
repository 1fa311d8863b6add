import type {MapStatus} from '@/domain/overlayStatus';
import type {MapConfiguration, MapSourceId} from '@/models/Configuration';
import type {Settings} from '@/models/Settings';

import type {MapLoadError} from './MapViewProps';

export type MapLayers = Pick<Settings, 'baseLayer' | 'traffic'>;

/** MapLibre does not recover from either failure without a reload. */
type SourceFailure = 'refused' | 'failed';

export interface MapErrors {
  sourceFailures: Partial<Record<MapSourceId, SourceFailure>>;
  hasBaseLayerTileError: boolean;
}

export const NO_MAP_ERRORS: MapErrors = {
  sourceFailures: {},
  hasBaseLayerTileError: false,
};

export interface MapHealth {
  status: MapStatus | null;
  /** The base map is affected, not only the traffic layer above it. */
  isBaseLayerAffected: boolean;
}

/** Returns `null` for a transient tile error. */
export function getSourceFailure(error: MapLoadError): SourceFailure | null {
  if (error.httpStatus === 401 || error.httpStatus === 403) {
    return 'refused';
  }
  return error.resource === 'source' ? 'failed' : null;
}

export function getMapHealth(
  {baseLayer, traffic}: MapLayers,
  {sourceUrls}: MapConfiguration,
  errors: MapErrors,
  isOnline: boolean,
): MapHealth {
  function isUnavailable(sourceId: MapSourceId): boolean {
    return (
      sourceUrls[sourceId] === null ||
      errors.sourceFailures[sourceId] === 'refused'
    );
  }

  if (isUnavailable(baseLayer)) {
    return {status: 'mapUnavailable', isBaseLayerAffected: true};
  }
  const isBaseLayerAffected =
    !isOnline ||
    errors.hasBaseLayerTileError ||
    errors.sourceFailures[baseLayer] === 'failed';
  if (traffic && isUnavailable('traffic')) {
    return {status: 'mapUnavailable', isBaseLayerAffected};
  }
  return {status: isBaseLayerAffected ? 'noMap' : null, isBaseLayerAffected};
}
