import {locationAvailabilityAtom} from '@/atoms/device';
import {isServiceRunningAtom, serviceStateAtom} from '@/atoms/overlay';
import {
  hasRequiredPermissionsAtom,
  permissionGrantsAtom,
  permissionResultsAtom,
  permissionStatusesAtom,
  setupStateAtom,
} from '@/atoms/permissions';
import type {Store} from '@/atoms/Store';
import type {
  Permission,
  PermissionResult,
  PermissionStatus,
  RuntimePermission,
  SpecialPermission,
  SystemSettingsPage,
} from '@/models/Permission';

import type {LocationSource} from './LocationSource';
import type {OverlayController} from './OverlayController';
import type {Permissions, PermissionsListener} from './Permissions';
import {Timer} from './Timer';

// On API 26, `canDrawOverlays` reports a grant a few seconds late.
const RECHECK_INTERVAL_MS = 500;
const RECHECK_COUNT = 10;

const SETTINGS_PAGES: Record<SpecialPermission, SystemSettingsPage> = {
  overlay: 'overlay',
  batteryExclusion: 'battery',
};

/** Requests permissions, and starts the overlay once the required ones are granted. */
export class PermissionService implements PermissionsListener {
  private readonly recheckTimer = new Timer();
  private permissionAwaitingResume: SpecialPermission | null = null;
  private isStartRequested = false;

  constructor(
    private readonly store: Store,
    private readonly permissions: Permissions,
    private readonly locationSource: LocationSource,
    private readonly overlayController: OverlayController,
  ) {
    // A lost overlay permission is reported only as a stop of the service.
    store.sub(isServiceRunningAtom, () => this.readGrants());
  }

  /** For a settings page, resolves when the page opens; the result follows on resume. */
  async requestPermission(permission: Permission): Promise<PermissionStatus> {
    this.isStartRequested = !this.store.get(hasRequiredPermissionsAtom);
    if (this.getStatus(permission) === 'blocked') {
      await this.openSystemSettings(
        permission === 'notifications' ? 'notifications' : 'app',
      );
    } else if (permission === 'overlay' || permission === 'batteryExclusion') {
      await this.requestSpecialPermission(permission);
    } else {
      await this.requestRuntimePermission(permission);
      if (
        permission === 'preciseLocation' &&
        this.getStatus(permission) === 'granted'
      ) {
        // Android grants neither location permission when one request names both.
        await this.requestRuntimePermission('backgroundLocation');
        await this.requestRuntimePermission('notifications');
      }
    }
    return this.getStatus(permission);
  }

  /** Resolves to `false` when the device has no such page. */
  openSystemSettings(page: SystemSettingsPage): Promise<boolean> {
    return this.permissions.openSystemSettings(page).then(
      () => true,
      () => false,
    );
  }

  refreshPermissions(): void {
    const wasReady =
      this.store.get(hasRequiredPermissionsAtom) &&
      this.store.get(setupStateAtom).isCompleted;
    this.readGrants();
    if (wasReady || !this.store.get(hasRequiredPermissionsAtom)) {
      return;
    }
    this.store.set(setupStateAtom, {isCompleted: true});
    // After Stop, a grant that the app did not request starts nothing.
    if (
      this.isStartRequested ||
      this.store.get(serviceStateAtom).stopReason !== 'user'
    ) {
      this.overlayController.dispatchCommand('start');
    }
    this.isStartRequested = false;
  }

  onActivityResumed(): void {
    const permission = this.permissionAwaitingResume;
    this.permissionAwaitingResume = null;
    this.refreshPermissions();
    if (permission && this.getStatus(permission) !== 'granted') {
      this.recordResult(permission, 'denied');
      this.scheduleRecheck(permission, RECHECK_COUNT);
    }
  }

  private async requestSpecialPermission(
    permission: SpecialPermission,
  ): Promise<void> {
    if (await this.openSystemSettings(SETTINGS_PAGES[permission])) {
      this.permissionAwaitingResume = permission;
    } else {
      this.recordResult(permission, 'blocked');
    }
  }

  private async requestRuntimePermission(
    permission: RuntimePermission,
  ): Promise<void> {
    if (this.getStatus(permission) !== 'granted') {
      const result =
        await this.permissions.requestRuntimePermission(permission);
      this.refreshPermissions();
      this.recordResult(permission, result);
    }
  }

  private scheduleRecheck(
    permission: Permission,
    remainingCount: number,
  ): void {
    if (remainingCount > 0 && this.getStatus(permission) !== 'granted') {
      this.recheckTimer.start(RECHECK_INTERVAL_MS, () => {
        this.refreshPermissions();
        this.scheduleRecheck(permission, remainingCount - 1);
      });
    }
  }

  private readGrants(): void {
    this.store.set(permissionGrantsAtom, this.permissions.getGrants());
    this.store.set(
      locationAvailabilityAtom,
      this.locationSource.getAvailability(),
    );
  }

  private recordResult(permission: Permission, result: PermissionResult): void {
    this.store.set(permissionResultsAtom, results => ({
      ...results,
      [permission]: result,
    }));
  }

  private getStatus(permission: Permission): PermissionStatus {
    return this.store.get(permissionStatusesAtom)[permission];
  }
}
