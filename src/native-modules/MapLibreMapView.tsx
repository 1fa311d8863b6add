import {
  Camera,
  LogManager,
  Map as MapLibreMap,
  OfflineManager,
} from '@maplibre/maplibre-react-native';
import {type ReactElement, useEffect, useMemo, useState} from 'react';

import {MAP_MAX_FRAMES_PER_SECOND, type MapViewProps} from '@/map/MapViewProps';
import {parseMapLogMessage} from '@/map/parseMapLogMessage';

const AMBIENT_CACHE_SIZE_BYTES = 100 * 1024 * 1024;

let isAmbientCacheConfigured = false;

/** The limit lasts for the process. After a failure the default applies until the next style load. */
function configureAmbientCache(): void {
  if (isAmbientCacheConfigured) {
    return;
  }
  isAmbientCacheConfigured = true;
  OfflineManager.setMaximumAmbientCacheSize(AMBIENT_CACHE_SIZE_BYTES).catch(
    () => {
      isAmbientCacheConfigured = false;
    },
  );
}

export default function MapLibreMapView({
  mapStyle,
  camera,
  onLoadError,
}: MapViewProps): ReactElement {
  const {center, zoom, bearing, durationMs} = camera;
  // Without it, each mount animates in from the world view.
  const [initialViewState] = useState({center, zoom, bearing});
  // The library serializes a style object on every render, but passes a string through.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  // No cleanup: `onLog` replaces the handler, and the map stops the log when it unmounts.
  useEffect(() => {
    LogManager.onLog(({message}) => {
      const error = parseMapLogMessage(message);
      if (error !== null) {
        onLoadError(error);
      }
      // `true` keeps the message, which can contain the map key, out of the console.
      return true;
    });
  }, [onLoadError]);

  return (
    <MapLibreMap
      mapStyle={styleJson}
      // A SurfaceView would ignore the window's opacity and rounded corners.
      androidView="texture"
      preferredFramesPerSecond={MAP_MAX_FRAMES_PER_SECOND}
      // An effect could run before the UI thread has initialized MapLibre.
      onDidFinishLoadingStyle={configureAmbientCache}
      dragPan={false}
      touchZoom={false}
      doubleTapZoom={false}
      doubleTapHoldZoom={false}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}>
      <Camera
        initialViewState={initialViewState}
        center={center}
        zoom={zoom}
        bearing={bearing}
        duration={durationMs}
        easing="linear"
      />
    </MapLibreMap>
  );
}
