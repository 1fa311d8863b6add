import type {Permission, PermissionStatus} from 'react-native';
import {PermissionsAndroid} from 'react-native';

import type {PermissionResult, RuntimePermission} from '@/models/Permission';
import type {Permissions} from '@/services/Permissions';

import NativeAppPermissions from '../../specs/NativeAppPermissions';

/** The first entry decides the result. API 31 requires coarse with fine location. */
const ANDROID_PERMISSIONS: Record<RuntimePermission, Permission[]> = {
  preciseLocation: [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ],
  backgroundLocation: ['android.permission.ACCESS_BACKGROUND_LOCATION'],
  notifications: ['android.permission.POST_NOTIFICATIONS'],
};

const PERMISSION_RESULTS: Record<PermissionStatus, PermissionResult> = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
};

export const permissions: Permissions = {
  subscribe(listener) {
    NativeAppPermissions.onActivityResumed(() => listener.onActivityResumed());
    NativeAppPermissions.notifyListenersReady();
  },
  async requestRuntimePermission(permission) {
    const androidPermissions = ANDROID_PERMISSIONS[permission];
    const statuses =
      await PermissionsAndroid.requestMultiple(androidPermissions);
    return PERMISSION_RESULTS[statuses[androidPermissions[0]]];
  },
  getGrants: () => NativeAppPermissions.getGrants(),
  openSystemSettings: page => NativeAppPermissions.openSystemSettings(page),
};
