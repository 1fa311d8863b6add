import type {
  PermissionGrants,
  PermissionResult,
  RuntimePermission,
  SystemSettingsPage,
} from '@/models/Permission';
import type {Permissions, PermissionsListener} from '@/services/Permissions';

import {ChangeEmitter} from './ChangeEmitter';

export function createGrants(isGranted: boolean): PermissionGrants {
  return {
    preciseLocation: isGranted,
    approximateLocation: isGranted,
    backgroundLocation: isGranted,
    overlay: isGranted,
    batteryExclusion: isGranted,
    notifications: isGranted,
  };
}

interface PermissionDialog {
  permission: RuntimePermission;
  resolve(result: PermissionResult): void;
}

export class FakePermissions extends ChangeEmitter implements Permissions {
  dialog: PermissionDialog | null = null;
  openPage: SystemSettingsPage | null = null;
  unavailablePages: SystemSettingsPage[] = [];

  private grants = createGrants(true);
  private listener: PermissionsListener | null = null;

  subscribe(listener: PermissionsListener): void {
    this.listener = listener;
  }

  getGrants(): PermissionGrants {
    return this.grants;
  }

  requestRuntimePermission(
    permission: RuntimePermission,
  ): Promise<PermissionResult> {
    return new Promise(resolve => {
      this.dialog = {permission, resolve};
      this.emitChange();
    });
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    if (this.unavailablePages.includes(page)) {
      throw new Error(`No Activity handles page "${page}".`);
    }
    this.openPage = page;
    this.emitChange();
  }

  setGrants(changes: Partial<PermissionGrants>): void {
    this.grants = {...this.grants, ...changes};
    this.emitChange();
  }

  answerDialog(answer: PermissionResult | 'approximate'): void {
    if (this.dialog === null) {
      throw new Error(`No permission dialog is open for answer "${answer}".`);
    }
    const {permission, resolve} = this.dialog;
    this.dialog = null;
    this.setGrants(
      answer === 'approximate'
        ? {approximateLocation: true}
        : {[permission]: answer === 'granted'},
    );
    resolve(answer === 'approximate' ? 'denied' : answer);
    this.resumeActivity();
  }

  resumeActivity(): void {
    this.openPage = null;
    this.listener?.onActivityResumed();
    this.emitChange();
  }
}
