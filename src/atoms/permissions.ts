import {atom} from 'jotai/vanilla';

import {hasRequiredPermissions} from '@/domain/permissions';
import type {
  Permission,
  PermissionGrants,
  PermissionResult,
  PermissionStatus,
} from '@/models/Permission';
import {setupStateSchema} from '@/models/SetupState';
import {STORAGE_KEYS} from '@/models/storageKeys';

import {createInjectedAtom} from './createInjectedAtom';
import {createRecordAtom} from './createRecordAtom';

export const setupStateAtom = createRecordAtom(
  STORAGE_KEYS.setupState,
  setupStateSchema,
);

export const permissionGrantsAtom =
  createInjectedAtom<PermissionGrants>('permissionGrants');

export const hasRequiredPermissionsAtom = atom(get =>
  hasRequiredPermissions(get(permissionGrantsAtom)),
);

/** The result of each permission's last request in this process. */
export const permissionResultsAtom = atom<
  Partial<Record<Permission, PermissionResult>>
>({});

export const permissionStatusesAtom = atom<
  Record<Permission, PermissionStatus>
>(get => {
  function getStatus(permission: Permission): PermissionStatus {
    const result = get(permissionResultsAtom)[permission];
    if (get(permissionGrantsAtom)[permission]) {
      return 'granted';
    }
    return result === 'denied' || result === 'blocked' ? result : 'pending';
  }

  return {
    preciseLocation: getStatus('preciseLocation'),
    backgroundLocation: getStatus('backgroundLocation'),
    notifications: getStatus('notifications'),
    overlay: getStatus('overlay'),
    batteryExclusion: getStatus('batteryExclusion'),
  };
});

export const isLocationApproximateAtom = atom(get => {
  const {approximateLocation, preciseLocation} = get(permissionGrantsAtom);
  return approximateLocation && !preciseLocation;
});
