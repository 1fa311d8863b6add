export interface PermissionGrants {
  preciseLocation: boolean;
  approximateLocation: boolean;
  backgroundLocation: boolean;
  overlay: boolean;
  batteryExclusion: boolean;
  notifications: boolean;
}

/** Requested with a system dialog. */
export type RuntimePermission =
  'preciseLocation' | 'backgroundLocation' | 'notifications';

/** Granted on a system settings page. */
export type SpecialPermission = 'overlay' | 'batteryExclusion';

export type Permission = RuntimePermission | SpecialPermission;

/** `blocked` is a permanent denial: Android no longer shows the dialog. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export type PermissionStatus = PermissionResult | 'pending';

export type SystemSettingsPage =
  'overlay' | 'battery' | 'notifications' | 'location' | 'app';
