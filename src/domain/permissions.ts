import type {PermissionGrants} from '@/models/Permission';

export const REQUIRED_PERMISSIONS = ['preciseLocation', 'overlay'] as const;

export function hasRequiredPermissions(grants: PermissionGrants): boolean {
  return REQUIRED_PERMISSIONS.every(permission => grants[permission]);
}
