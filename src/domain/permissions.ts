import type {PermissionGrants} from '@/models/Permission';

export function hasRequiredPermissions(grants: PermissionGrants): boolean {
  return grants.preciseLocation && grants.overlay;
}
