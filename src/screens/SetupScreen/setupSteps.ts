import type {Permission, PermissionGrants} from '@/models/Permission';

export interface SetupStep {
  permission: Permission;
  title: string;
  buttonLabel: string;
  pendingText: string;
  grantedText: string;
  deniedText: string;
}

/** The overlay step is last, because granting it ends Setup. */
export function getSetupSteps(grants: PermissionGrants): SetupStep[] {
  return [
    {
      permission: 'preciseLocation',
      title: 'Location',
      buttonLabel: 'Grant location',
      pendingText:
        'For your position, speed and altitude, also while other apps are open.',
      grantedText: grants.backgroundLocation
        ? 'Allowed all the time'
        : 'Allowed while in use',
      deniedText: grants.approximateLocation
        ? 'Precise location is off'
        : 'Not allowed yet',
    },
    {
      permission: 'batteryExclusion',
      title: 'Keep running',
      buttonLabel: 'Exclude from battery optimisation',
      pendingText: 'Stops Android closing it mid-trip.',
      grantedText: 'Battery limits are off',
      deniedText: 'Battery limits are still on',
    },
    {
      permission: 'overlay',
      title: 'Draw over apps',
      buttonLabel: 'Grant draw over apps',
      pendingText: 'Lets the map float above them.',
      grantedText: 'Allowed',
      deniedText: 'Not allowed yet',
    },
  ];
}
