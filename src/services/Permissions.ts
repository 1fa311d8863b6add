import type {
  PermissionGrants,
  PermissionResult,
  RuntimePermission,
  SystemSettingsPage,
} from '@/models/Permission';

export interface PermissionsListener {
  onActivityResumed(): void;
}

export interface Permissions {
  subscribe(listener: PermissionsListener): void;
  getGrants(): PermissionGrants;
  requestRuntimePermission(
    permission: RuntimePermission,
  ): Promise<PermissionResult>;
  /** Rejects when the device has no such page. */
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}
