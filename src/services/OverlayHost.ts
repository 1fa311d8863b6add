import type {DisplayMetrics, Frame} from '@/models/Geometry';
import type {NativeState} from '@/models/NativeState';
import type {CommandEvent} from '@/models/OverlayCommand';
import type {StopReason} from '@/models/ServiceState';

export interface OverlayHostListener {
  /** Only a running service delivers commands, so this also reports a start. */
  onCommand(event: CommandEvent): void;
  onServiceStopped(reason: StopReason): void;
  onDisplayMetricsChanged(displayMetrics: DisplayMetrics): void;
  onScreenStateChanged(isScreenOn: boolean): void;
  onOutsideTouch(): void;
}

/** The foreground service with its window, notification and widget. */
export interface OverlayHost {
  /** Also delivers the events that were queued before JavaScript loaded. */
  subscribe(listener: OverlayHostListener): void;
  isServiceRunning(): boolean;
  isScreenOn(): boolean;
  getDisplayMetrics(): DisplayMetrics;
  /** Results in `onCommand` with `start`, or in `onServiceStopped`. */
  startService(): void;
  /** Results in `onServiceStopped`. */
  stopService(): void;
  applyNativeState(state: NativeState): void;
  setWindowFrame(frame: Frame): void;
  openMainActivity(): void;
}
