import {createStore} from 'jotai/vanilla';

import {storageAtom} from '@/atoms/createRecordAtom';
import {
  displayMetricsAtom,
  hasCompassAtom,
  isOnlineAtom,
  isScreenOnAtom,
  locationAvailabilityAtom,
  systemColorSchemeAtom,
} from '@/atoms/device';
import {mapConfigurationAtom} from '@/atoms/map';
import {permissionGrantsAtom} from '@/atoms/permissions';
import type {Store} from '@/atoms/Store';

import {CompassTracker} from './CompassTracker';
import {EntitlementService} from './EntitlementService';
import {FixTracker} from './FixTracker';
import {MapErrorHandler} from './MapErrorHandler';
import {OverlayController} from './OverlayController';
import {PermissionService} from './PermissionService';
import type {Services} from './Services';
import {syncNativeState} from './syncNativeState';

export interface Runtime {
  services: Services;
  store: Store;
  overlayController: OverlayController;
  permissionService: PermissionService;
  entitlementService: EntitlementService;
  mapErrorHandler: MapErrorHandler;
}

/** Connects `services` to a new store. Runs once per process, with or without a React root. */
export function createRuntime(services: Services): Runtime {
  const {overlayHost, locationSource, permissions} = services;
  const store = createInitializedStore(services);
  const overlayController = new OverlayController(store, overlayHost);
  const permissionService = new PermissionService(
    store,
    permissions,
    locationSource,
    overlayController,
  );
  const entitlementService = new EntitlementService(store, services);
  const mapErrorHandler = new MapErrorHandler(store);
  const fixTracker = new FixTracker(store, services.vibrator);
  const compassTracker = new CompassTracker(store);

  syncNativeState(store, overlayHost);
  services.systemColorScheme.subscribe(colorScheme =>
    store.set(systemColorSchemeAtom, colorScheme),
  );
  services.isOnline.subscribe(isOnline => store.set(isOnlineAtom, isOnline));
  permissions.subscribe(permissionService);
  locationSource.subscribe({
    onFix: fix => fixTracker.handleFix(fix),
    onHeading: heading => compassTracker.handleHeading(heading),
    onAvailabilityChanged: availability =>
      store.set(locationAvailabilityAtom, availability),
  });
  // Last, because it delivers the commands queued before JavaScript loaded.
  overlayHost.subscribe(overlayController);

  return {
    services,
    store,
    overlayController,
    permissionService,
    entitlementService,
    mapErrorHandler,
  };
}

function createInitializedStore(services: Services): Store {
  const {overlayHost, locationSource} = services;
  const store = createStore();
  store.set(storageAtom, services.storage);
  store.set(mapConfigurationAtom, services.configuration.map);
  store.set(permissionGrantsAtom, services.permissions.getGrants());
  store.set(displayMetricsAtom, overlayHost.getDisplayMetrics());
  store.set(isScreenOnAtom, overlayHost.isScreenOn());
  store.set(hasCompassAtom, locationSource.hasCompass());
  store.set(locationAvailabilityAtom, locationSource.getAvailability());
  return store;
}
