import {displayMetricsAtom, isScreenOnAtom} from '@/atoms/device';
import {isWindowVisibleAtom} from '@/atoms/nativeState';
import type {PendingRoute} from '@/atoms/navigation';
import {pendingRouteAtom} from '@/atoms/navigation';
import {
  applyCommandAtom,
  isServiceRunningAtom,
  serviceStateAtom,
} from '@/atoms/overlay';
import {hasRequiredPermissionsAtom} from '@/atoms/permissions';
import type {Store} from '@/atoms/Store';
import {endPanGestureAtom, isMenuOpenAtom} from '@/atoms/windowFrame';
import {resolveCommand} from '@/domain/overlayReducer';
import type {DisplayMetrics} from '@/models/Geometry';
import type {CommandEvent, OverlayCommand} from '@/models/OverlayCommand';
import type {StopReason} from '@/models/ServiceState';

import type {OverlayHost, OverlayHostListener} from './OverlayHost';

/** Applies commands from the UI and events from the service to the store. */
export class OverlayController implements OverlayHostListener {
  constructor(
    private readonly store: Store,
    private readonly host: OverlayHost,
  ) {
    // The stored status outlives the process, so Android's answer replaces it.
    if (host.isServiceRunning()) {
      store.set(applyCommandAtom, 'restore');
    } else if (store.get(isServiceRunningAtom)) {
      this.onServiceStopped(null);
    }
    store.sub(isWindowVisibleAtom, () => this.endInteraction());
  }

  dispatchCommand(command: OverlayCommand): void {
    if (command === 'stop') {
      this.host.stopService();
    } else if (this.store.get(isServiceRunningAtom)) {
      this.store.set(applyCommandAtom, command);
    } else if (
      command === 'start' &&
      this.store.get(hasRequiredPermissionsAtom)
    ) {
      this.host.startService();
    }
  }

  /** Without `route`, the app opens on its current screen. */
  openApp(route: PendingRoute | null = null): void {
    this.store.set(pendingRouteAtom, route);
    this.host.openMainActivity();
  }

  onCommand(event: CommandEvent): void {
    this.store.set(applyCommandAtom, resolveCommand(event));
  }

  onServiceStopped(stopReason: StopReason | null): void {
    this.store.set(serviceStateAtom, {
      status: 'stopped',
      startedAt: null,
      stopReason,
    });
  }

  onDisplayMetricsChanged(displayMetrics: DisplayMetrics): void {
    this.store.set(displayMetricsAtom, displayMetrics);
  }

  onScreenStateChanged(isScreenOn: boolean): void {
    this.endInteraction();
    this.store.set(isScreenOnAtom, isScreenOn);
  }

  onOutsideTouch(): void {
    this.store.set(isMenuOpenAtom, false);
  }

  private endInteraction(): void {
    this.store.set(endPanGestureAtom);
    this.store.set(isMenuOpenAtom, false);
  }
}
