import type {Settings} from './Settings';

export interface NotificationAction {
  label: string;
  command: 'show' | 'hide' | 'pause' | 'resume' | 'stop';
}

export interface NotificationContent {
  title: string;
  text: string;
  priority: Settings['notifPriority'];
  actions: NotificationAction[];
}

export type WidgetState = 'shown' | 'hidden' | 'stopped';

/** What Android must be doing. The window frame is sent separately, at gesture rate. */
export interface NativeState {
  isWindowVisible: boolean;
  keepScreenOn: boolean;
  isGpsEnabled: boolean;
  isCompassEnabled: boolean;
  notification: NotificationContent;
  widgetState: WidgetState;
}
