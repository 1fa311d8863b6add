import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {mapCameraAtom, mapStyleAtom} from '@/atoms/map';
import {useRuntime} from '@/hooks/useRuntime';

export default function LiveMap(): ReactElement | null {
  const {
    services: {MapView},
    mapErrorHandler,
  } = useRuntime();
  const mapStyle = useAtomValue(mapStyleAtom);
  const camera = useAtomValue(mapCameraAtom);
  return (
    camera && (
      <MapView
        mapStyle={mapStyle}
        camera={camera}
        onLoadError={mapErrorHandler.handleLoadError}
      />
    )
  );
}
