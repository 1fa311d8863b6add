import {isOnlineAtom} from '@/atoms/device';
import {
  isMapLiveAtom,
  mapErrorsAtom,
  mapLayersAtom,
  mapReloadCountAtom,
} from '@/atoms/map';
import type {Store} from '@/atoms/Store';
import {getSourceFailure, NO_MAP_ERRORS} from '@/map/mapStatus';
import type {MapLoadError} from '@/map/MapViewProps';

import {Timer} from './Timer';

const TILE_ERROR_TIMEOUT_MS = 15_000;
const MIN_RELOAD_DELAY_MS = 30_000;
const MAX_RELOAD_DELAY_MS = 300_000;

/** MapLibre reports no recovery, so tile errors expire and failed sources are reloaded. */
export class MapErrorHandler {
  private readonly tileErrorTimer = new Timer();
  private readonly reloadTimer = new Timer();
  private reloadDelayMs = MIN_RELOAD_DELAY_MS;

  constructor(private readonly store: Store) {
    store.sub(isOnlineAtom, () => this.resetBackoff());
    store.sub(isMapLiveAtom, () => this.resetBackoff());
    store.sub(mapLayersAtom, () => this.resetBackoff());
  }

  readonly handleLoadError = (error: MapLoadError): void => {
    const failure = getSourceFailure(error);
    if (failure) {
      this.store.set(mapErrorsAtom, errors => ({
        ...errors,
        sourceFailures: {...errors.sourceFailures, [error.sourceId]: failure},
      }));
      this.scheduleReload();
    } else if (error.sourceId === this.store.get(mapLayersAtom).baseLayer) {
      this.setTileError(true);
      this.tileErrorTimer.start(TILE_ERROR_TIMEOUT_MS, () =>
        this.setTileError(false),
      );
    }
  };

  /** A `MapView` that throws is handled as a failed base layer. */
  readonly handleRenderError = (): void => {
    const sourceId = this.store.get(mapLayersAtom).baseLayer;
    this.handleLoadError({resource: 'source', sourceId, httpStatus: null});
  };

  private setTileError(hasBaseLayerTileError: boolean): void {
    this.store.set(mapErrorsAtom, errors => ({
      ...errors,
      hasBaseLayerTileError,
    }));
  }

  private canReload(): boolean {
    return this.store.get(isOnlineAtom) && this.store.get(isMapLiveAtom);
  }

  private scheduleReload(): void {
    if (this.canReload() && !this.reloadTimer.isPending) {
      this.reloadTimer.start(this.reloadDelayMs, () => this.reloadMap());
      this.reloadDelayMs = Math.min(
        2 * this.reloadDelayMs,
        MAX_RELOAD_DELAY_MS,
      );
    }
  }

  private resetBackoff(): void {
    this.reloadTimer.cancel();
    this.reloadDelayMs = MIN_RELOAD_DELAY_MS;
    const {sourceFailures, hasBaseLayerTileError} =
      this.store.get(mapErrorsAtom);
    const hasError =
      hasBaseLayerTileError || Object.keys(sourceFailures).length > 0;
    if (hasError && this.canReload()) {
      this.reloadMap();
    }
  }

  private reloadMap(): void {
    this.tileErrorTimer.cancel();
    this.store.set(mapErrorsAtom, NO_MAP_ERRORS);
    this.store.set(mapReloadCountAtom, count => count + 1);
  }
}
