import {atom} from 'jotai/vanilla';

import {resolveZoom} from '@/domain/tracking/autoZoom';
import {createMapCamera, isSameView} from '@/map/mapCamera';
import type {MapLayers} from '@/map/mapStatus';
import {getMapHealth, NO_MAP_ERRORS} from '@/map/mapStatus';
import {createMapStyle} from '@/map/style/createMapStyle';
import type {MapConfiguration} from '@/models/Configuration';

import {createInjectedAtom} from './createInjectedAtom';
import {createStableAtom} from './createStableAtom';
import {isOnlineAtom} from './device';
import {overlayModeAtom} from './overlay';
import {colorSchemeAtom, settingsAtom} from './settings';
import {directionAtom, trackingModeAtom, trackingStateAtom} from './tracking';

export const mapConfigurationAtom =
  createInjectedAtom<MapConfiguration>('mapConfiguration');

export const mapErrorsAtom = atom(NO_MAP_ERRORS);

/** The `MapView`'s React key: an increment remounts it, which reloads its sources. */
export const mapReloadCountAtom = atom(0);

export const mapLayersAtom = createStableAtom<MapLayers>(get => {
  const {baseLayer, traffic} = get(settingsAtom);
  return {baseLayer, traffic};
});

export const mapStyleAtom = atom(get =>
  createMapStyle({
    ...get(mapLayersAtom),
    configuration: get(mapConfigurationAtom),
    colorScheme: get(colorSchemeAtom),
  }),
);

export const mapHealthAtom = createStableAtom(get =>
  getMapHealth(
    get(mapLayersAtom),
    get(mapConfigurationAtom),
    get(mapErrorsAtom),
    get(isOnlineAtom),
  ),
);

/** The map is displayed and follows fixes. */
export const isMapLiveAtom = atom(
  get =>
    get(trackingModeAtom) === 'live' &&
    get(overlayModeAtom) === 'running' &&
    !get(settingsAtom).infoOnly,
);

/** For 256 px tiles. */
export const zoomAtom = atom(get =>
  resolveZoom(get(trackingStateAtom).autoZoom, get(settingsAtom)),
);

/** `null` before the first fix. */
export const mapCameraAtom = createStableAtom(get => {
  const {cameraTarget} = get(trackingStateAtom);
  return (
    cameraTarget &&
    createMapCamera(
      cameraTarget,
      get(zoomAtom),
      get(directionAtom),
      get(settingsAtom).northUp,
    )
  );
}, isSameView);

export const hasPositionAtom = atom(get => get(mapCameraAtom) !== null);

export const northRotationAtom = atom(
  get => -Math.round(get(mapCameraAtom)?.bearing ?? 0),
);

/** The position arrow's angle on screen; `null` with no direction. */
export const arrowRotationAtom = atom(get => {
  const direction = get(directionAtom);
  if (direction === null) {
    return null;
  }
  return get(settingsAtom).northUp ? Math.round(direction.degrees) : 0;
});
