import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type NotificationAction = {
  label: string;
  /** `show`, `hide`, `pause`, `resume` or `stop`. */
  command: string;
};

type NotificationContent = {
  title: string;
  text: string;
  /** `min`, `low`, `default` or `high`. */
  priority: string;
  actions: NotificationAction[];
};

type NativeState = {
  isWindowVisible: boolean;
  keepScreenOn: boolean;
  isGpsEnabled: boolean;
  isCompassEnabled: boolean;
  notification: NotificationContent;
  /** `shown`, `hidden` or `stopped`. */
  widgetState: string;
};

/** All values are in dp. The insets cover the system bars and the cutout. */
type DisplayMetrics = {
  width: number;
  height: number;
  insetTop: number;
  insetRight: number;
  insetBottom: number;
  insetLeft: number;
};

type CommandEvent = {
  /** `start`, `restore`, `toggle`, `show`, `hide`, `pause` or `resume`. */
  command: string;
  /** Whether the service was running before it received this command. */
  wasServiceRunning: boolean;
};

type ServiceStoppedEvent = {
  /** `user`, `startRefused` or `overlayPermissionLost`. */
  reason: string;
};

type ScreenStateEvent = {
  isScreenOn: boolean;
};

export interface Spec extends TurboModule {
  /** Kotlin queues every event but `onOutsideTouch` until this call. */
  notifyListenersReady(): void;
  isServiceRunning(): boolean;
  isScreenOn(): boolean;
  getDisplayMetrics(): DisplayMetrics;
  /** Results in `onCommand` with `start`, or in `onServiceStopped`. */
  startService(): void;
  /** Results in `onServiceStopped` with `user`. */
  stopService(): void;
  /** Idempotent. Kotlin retains `state` for the next service instance. */
  applyNativeState(state: NativeState): void;
  /** In dp from the screen's top left. Kotlin retains the latest frame. */
  setWindowFrame(x: number, y: number, width: number, height: number): void;
  openMainActivity(): void;

  /** Only a running service emits it, so it also reports a service start. */
  readonly onCommand: CodegenTypes.EventEmitter<CommandEvent>;
  readonly onServiceStopped: CodegenTypes.EventEmitter<ServiceStoppedEvent>;
  readonly onDisplayMetricsChanged: CodegenTypes.EventEmitter<DisplayMetrics>;
  readonly onScreenStateChanged: CodegenTypes.EventEmitter<ScreenStateEvent>;
  readonly onOutsideTouch: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OverlayHost');
