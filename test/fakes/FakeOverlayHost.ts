import isEqual from 'fast-deep-equal';

import type {DisplayMetrics, Frame} from '@/models/Geometry';
import type {NativeState} from '@/models/NativeState';
import type {ServiceCommand} from '@/models/OverlayCommand';
import type {StopReason} from '@/models/ServiceState';
import type {OverlayHost, OverlayHostListener} from '@/services/OverlayHost';

import {ChangeEmitter} from './ChangeEmitter';

const SYSTEM_BAR_INSETS = {
  insetTop: 32,
  insetRight: 0,
  insetBottom: 20,
  insetLeft: 0,
};

export const PORTRAIT_DISPLAY: DisplayMetrics = {
  width: 360,
  height: 780,
  ...SYSTEM_BAR_INSETS,
};
export const LANDSCAPE_DISPLAY: DisplayMetrics = {
  width: 780,
  height: 360,
  ...SYSTEM_BAR_INSETS,
};

type HostEvent = (listener: OverlayHostListener) => void;

export class FakeOverlayHost extends ChangeEmitter implements OverlayHost {
  nativeState: NativeState | null = null;
  windowFrame: Frame | null = null;
  stopReason: StopReason | null = null;
  notificationCount = 0;
  isActivityVisible = true;

  private isRunning = false;
  private isInteractive = true;
  private displayMetrics = PORTRAIT_DISPLAY;
  private listener: OverlayHostListener | null = null;
  private queuedEvents: HostEvent[] = [];

  subscribe(listener: OverlayHostListener): void {
    this.listener = listener;
    this.queuedEvents.splice(0).forEach(event => event(listener));
  }

  isServiceRunning(): boolean {
    return this.isRunning;
  }

  isScreenOn(): boolean {
    return this.isInteractive;
  }

  getDisplayMetrics(): DisplayMetrics {
    return this.displayMetrics;
  }

  startService(): void {
    this.emitCommand('start');
  }

  stopService(): void {
    this.emitServiceStopped('user');
  }

  applyNativeState(state: NativeState): void {
    if (
      this.isRunning &&
      !isEqual(state.notification, this.nativeState?.notification)
    ) {
      this.notificationCount += 1;
    }
    this.nativeState = state;
    this.emitChange();
  }

  setWindowFrame(frame: Frame): void {
    this.windowFrame = frame;
    this.emitChange();
  }

  openMainActivity(): void {
    this.setActivityVisible(true);
  }

  setActivityVisible(isVisible: boolean): void {
    this.isActivityVisible = isVisible;
    this.emitChange();
  }

  emitCommand(command: ServiceCommand): void {
    const wasServiceRunning = this.isRunning;
    this.isRunning = true;
    this.stopReason = null;
    this.emitEvent(listener =>
      listener.onCommand({command, wasServiceRunning}),
    );
  }

  emitServiceStopped(reason: StopReason): void {
    this.isRunning = false;
    this.stopReason = reason;
    this.emitEvent(listener => listener.onServiceStopped(reason));
  }

  emitDisplayMetrics(displayMetrics: DisplayMetrics): void {
    this.displayMetrics = displayMetrics;
    this.emitEvent(listener =>
      listener.onDisplayMetricsChanged(displayMetrics),
    );
  }

  emitScreenState(isScreenOn: boolean): void {
    this.isInteractive = isScreenOn;
    this.emitEvent(listener => listener.onScreenStateChanged(isScreenOn));
  }

  emitOutsideTouch(): void {
    this.emitEvent(listener => listener.onOutsideTouch());
  }

  pressNotificationAction(label: string): void {
    const action = this.nativeState?.notification.actions.find(
      candidate => candidate.label === label,
    );
    if (action === undefined) {
      throw new Error(`The notification has no action with label "${label}".`);
    }
    if (action.command === 'stop') {
      this.stopService();
    } else {
      this.emitCommand(action.command);
    }
  }

  /** Discards the in-memory state without an event, as a process death does. */
  killProcess(): void {
    this.listener = null;
    this.queuedEvents = [];
    this.isRunning = false;
    this.nativeState = null;
    this.windowFrame = null;
  }

  private emitEvent(event: HostEvent): void {
    if (this.listener) {
      event(this.listener);
    } else {
      this.queuedEvents.push(event);
    }
    this.emitChange();
  }
}
