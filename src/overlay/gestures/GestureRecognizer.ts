import type {TapType} from '@/domain/window/tapCommand';
import type {PanGesture} from '@/domain/window/windowGesture';
import type {Point} from '@/models/Geometry';
import {Timer} from '@/services/Timer';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const TOUCH_SLOP = 8;

export interface GestureHandlers {
  longPressTimeoutMs: number;
  onLongPress(): void;
  /** When `false`, a single tap fires on release instead of after the timeout. */
  isDoubleTapEnabled?: boolean;
  onTap?(tapType: TapType): void;
  onPan?(gesture: PanGesture): void;
  onPanEnd?(): void;
}

interface Touch {
  origin: Point;
  handlers: GestureHandlers;
  /** What the touch is if it ends now. */
  type: TapType | 'pan' | 'longPress';
}

/** Classifies touches as taps, long presses and pans. */
export class GestureRecognizer {
  private readonly singleTapTimer = new Timer();
  private readonly longPressTimer = new Timer();
  private touch: Touch | null = null;

  /** `handlers` apply for the whole touch, also when it changes the settings. */
  startTouch(origin: Point, handlers: GestureHandlers): void {
    const type = this.singleTapTimer.isPending ? 'doubleTap' : 'singleTap';
    const touch: Touch = {origin, handlers, type};
    this.touch = touch;
    this.singleTapTimer.cancel();
    this.longPressTimer.start(handlers.longPressTimeoutMs, () => {
      touch.type = 'longPress';
      handlers.onLongPress();
    });
  }

  moveTouch(dx: number, dy: number): void {
    const {touch} = this;
    if (touch === null || touch.type === 'longPress') {
      return;
    }
    if (touch.type === 'pan' || Math.hypot(dx, dy) > TOUCH_SLOP) {
      touch.type = 'pan';
      this.longPressTimer.cancel();
      touch.handlers.onPan?.({origin: touch.origin, dx, dy});
    }
  }

  releaseTouch(): void {
    if (this.touch === null) {
      return;
    }
    const {type, handlers} = this.touch;
    this.cancelTouch();
    if (type === 'singleTap' && handlers.isDoubleTapEnabled) {
      this.singleTapTimer.start(DOUBLE_TAP_TIMEOUT_MS, () =>
        handlers.onTap?.(type),
      );
    } else if (type === 'singleTap' || type === 'doubleTap') {
      handlers.onTap?.(type);
    }
  }

  /** Discards pending taps. A pan ends at its current position. */
  cancelTouch(): void {
    if (this.touch?.type === 'pan') {
      this.touch.handlers.onPanEnd?.();
    }
    this.touch = null;
    this.longPressTimer.cancel();
    this.singleTapTimer.cancel();
  }
}
