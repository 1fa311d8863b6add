import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type PermissionGrants = {
  preciseLocation: boolean;
  approximateLocation: boolean;
  /** Equals `preciseLocation` below API 29, which has no such permission. */
  backgroundLocation: boolean;
  overlay: boolean;
  batteryExclusion: boolean;
  notifications: boolean;
};

/** Runtime permission dialogs use React Native's `PermissionsAndroid`. */
export interface Spec extends TurboModule {
  /** Kotlin drops events until this call. */
  notifyListenersReady(): void;
  getGrants(): PermissionGrants;
  /**
   * `page` is `overlay`, `battery`, `notifications`, `location` or `app`.
   * Rejects when no Activity handles the page's intent.
   */
  openSystemSettings(page: string): Promise<void>;

  readonly onActivityResumed: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppPermissions');
