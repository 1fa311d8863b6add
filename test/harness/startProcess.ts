import type {ServiceCommand} from '@/models/OverlayCommand';
import type {PermissionGrants} from '@/models/Permission';
import {createRuntime} from '@/services/createRuntime';

import {DEV_ENTITLEMENT} from '../../dev/FakeLicenseProvider';
import type {StoredRecords} from '../builders';
import type {TestServices} from '../createTestServices';
import {createTestServices} from '../createTestServices';

export interface ProcessOptions extends StoredRecords {
  /** An earlier process's services make this a restart after a process death. */
  services?: TestServices;
  grants?: Partial<PermissionGrants>;
  /** Queued before JavaScript loads. With `null` the service is not running. */
  command?: ServiceCommand | null;
}

export const PREMIUM = {entitlement: DEV_ENTITLEMENT};

/** Starts the runtime on fake services and fake timers, by default after Setup. */
export function startProcess({
  services = createTestServices(),
  grants = {},
  command = 'start',
  ...records
}: ProcessOptions = {}) {
  jest.useFakeTimers();
  services.overlayHost.killProcess();
  services.permissions.setGrants(grants);
  if (services.storage.values.size === 0) {
    services.storage.seedRecord('setupState', {isCompleted: true});
  }
  for (const [key, record] of Object.entries(records)) {
    services.storage.seedRecord(key, record);
  }
  if (command) {
    services.overlayHost.emitCommand(command);
  }
  const runtime = createRuntime(services);
  return {...services, services, runtime};
}
