import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {permissionStatusesAtom} from '@/atoms/permissions';
import type {SheetProps} from '@/modals/BottomSheet';
import type {Permission, PermissionStatus} from '@/models/Permission';

import {useRuntime} from './useRuntime';

interface PermissionRequest {
  requestPermission(): Promise<PermissionStatus>;
  sheetProps: SheetProps & {permission: Permission};
}

/** Android shows no dialog after a permanent denial, so the request then opens a `PermissionSheet`. */
export function usePermissionRequest(
  permission: Permission,
): PermissionRequest {
  const {permissionService} = useRuntime();
  const currentStatus = useAtomValue(permissionStatusesAtom)[permission];
  const [isVisible, setIsVisible] = useState(false);
  return {
    async requestPermission() {
      const status =
        currentStatus === 'blocked'
          ? currentStatus
          : await permissionService.requestPermission(permission);
      setIsVisible(status === 'blocked');
      return status;
    },
    sheetProps: {permission, isVisible, onClose: () => setIsVisible(false)},
  };
}
