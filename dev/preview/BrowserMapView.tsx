import {
  type ErrorEvent,
  Map as MapLibreMap,
  type MapSourceDataEvent,
  type RequestParameters,
  type StyleSpecification,
  addProtocol,
  setWorkerUrl,
} from 'maplibre-gl';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';

import type {MapCamera, MapLoadError, MapViewProps} from '@/map/MapViewProps';
import {isMapSourceId} from '@/map/parseMapLogMessage';

import type {TileFault} from '../tile-server/environment';

/** Applies to this page's subsequent source and tile requests. */
export const simulatedTileFault: {value: TileFault | 'offline' | null} = {
  value: null,
};

setWorkerUrl('/maplibre-gl/maplibre-gl-worker.mjs');
addProtocol('offline', () =>
  Promise.reject(new Error('simulatedTileFault is "offline"')),
);

function applySimulatedFault(
  url: string,
  resourceType?: string,
): RequestParameters {
  const fault = simulatedTileFault.value;
  // maplibre-gl logs a glyph failure to the console instead of reporting it.
  if (fault === null || resourceType === 'Glyphs') {
    return {url};
  }
  if (fault === 'offline') {
    return {url: url.replace(/^https?/, 'offline')};
  }
  const faultUrl = new URL(url);
  faultUrl.searchParams.set('key', fault);
  return {url: faultUrl.href};
}

function parseErrorEvent(event: ErrorEvent): MapLoadError | null {
  if (!('sourceId' in event) || !isMapSourceId(event.sourceId)) {
    return null;
  }
  // A network failure has status 0.
  const status = 'status' in event.error ? Number(event.error.status) : 0;
  return {
    resource: 'tile' in event ? 'tile' : 'source',
    sourceId: event.sourceId,
    httpStatus: status > 0 ? status : null,
  };
}

function createMap(
  container: HTMLElement,
  {center, zoom, bearing}: MapCamera,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    center,
    zoom,
    bearing,
    interactive: false,
    attributionControl: false,
    transformRequest: applySimulatedFault,
  });

  // The `idle` event never fires while the camera follows a drive.
  let hasLoadedTile = false;
  map.on('sourcedata', (event: MapSourceDataEvent) => {
    hasLoadedTile ||= event.tile?.state === 'loaded';
  });
  const renderSubscription = map.on('render', () => {
    if (hasLoadedTile && map.areTilesLoaded()) {
      container.dataset.tilesRendered = 'true';
      renderSubscription.unsubscribe();
    }
  });
  return map;
}

export default function BrowserMapView({
  mapStyle,
  camera,
  onLoadError,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [initialCamera] = useState(camera);
  const {
    center: [lon, lat],
    zoom,
    bearing,
    durationMs,
  } = camera;

  useEffect(() => {
    if (containerRef.current === null) {
      return;
    }
    const map = createMap(containerRef.current, initialCamera);
    mapRef.current = map;
    return () => map.remove();
  }, [initialCamera]);

  useEffect(() => {
    // With a listener attached, maplibre-gl does not log errors.
    const subscription = mapRef.current?.on('error', event => {
      const error = parseErrorEvent(event);
      if (error !== null) {
        onLoadError(error);
      }
    });
    return () => subscription?.unsubscribe();
  }, [onLoadError]);

  useEffect(() => {
    // The two MapLibre packages use different versions of the style types.
    mapRef.current?.setStyle(mapStyle as StyleSpecification);
  }, [mapStyle]);

  useEffect(() => {
    mapRef.current?.easeTo({
      center: [lon, lat],
      zoom,
      bearing,
      duration: durationMs,
      easing: progress => progress,
      essential: true,
    });
  }, [lon, lat, zoom, bearing, durationMs]);

  return (
    <div ref={containerRef} data-testid="map-view" style={CONTAINER_STYLE} />
  );
}

/** Like the phone's map, it has `flex: 1` and no size of its own. */
const CONTAINER_STYLE: CSSProperties = {
  flex: 1,
  contain: 'size',
  overflow: 'hidden',
};
