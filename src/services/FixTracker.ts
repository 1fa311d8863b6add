import {isServiceRunningAtom} from '@/atoms/overlay';
import {settingsAtom} from '@/atoms/settings';
import type {Store} from '@/atoms/Store';
import {
  lastCourseAtom,
  trackingModeAtom,
  trackingStateAtom,
} from '@/atoms/tracking';
import {SPEED_HOLD_MS} from '@/domain/tracking/speed';
import {
  applyFix,
  createTrackingState,
  expireFix,
  expireSpeed,
  FIX_STALE_TIMEOUT_MS,
} from '@/domain/tracking/trackingState';
import type {LocationFix} from '@/models/Location';

import type {Vibrator} from './Services';
import {Timer} from './Timer';

const COURSE_STORE_INTERVAL_MS = 60_000;
const SPEED_ALERT_VIBRATION_MS = 400;

/** Runs the tracking rules on each fix, and owns their timers and side effects. */
export class FixTracker {
  private readonly staleTimer = new Timer();
  private readonly speedHoldTimer = new Timer();
  private courseStoredAt: number | null = null;

  constructor(
    private readonly store: Store,
    private readonly vibrator: Vibrator,
  ) {
    this.resetTracking();
    store.sub(trackingModeAtom, () => this.handleModeChange());
    store.sub(isServiceRunningAtom, () => {
      this.storeCourse();
      this.resetTracking();
    });
  }

  handleFix(fix: LocationFix): void {
    // A fix can still be in transit when GPS is switched off.
    if (this.store.get(trackingModeAtom) !== 'live') {
      return;
    }
    const previous = this.store.get(trackingStateAtom);
    const next = applyFix(previous, fix, this.store.get(settingsAtom));
    if (next === previous) {
      return;
    }
    this.store.set(trackingStateAtom, next);
    this.restartTimers(fix.time - next.speed.measuredAt);

    if (next.speedAlert.isTriggered && !previous.speedAlert.isTriggered) {
      this.vibrator.vibrate(SPEED_ALERT_VIBRATION_MS);
    }
    this.courseStoredAt ??= fix.time;
    if (fix.time - this.courseStoredAt >= COURSE_STORE_INTERVAL_MS) {
      this.courseStoredAt = fix.time;
      this.storeCourse();
    }
  }

  private restartTimers(speedAgeMs: number): void {
    this.staleTimer.start(FIX_STALE_TIMEOUT_MS, () =>
      this.store.set(trackingStateAtom, state => expireFix(state, 'stale')),
    );
    this.speedHoldTimer.cancel();
    if (speedAgeMs > 0 && speedAgeMs < SPEED_HOLD_MS) {
      this.speedHoldTimer.start(SPEED_HOLD_MS - speedAgeMs, () =>
        this.store.set(trackingStateAtom, expireSpeed),
      );
    }
  }

  private handleModeChange(): void {
    this.staleTimer.cancel();
    this.speedHoldTimer.cancel();
    this.storeCourse();
    if (this.store.get(trackingModeAtom) !== 'paused') {
      this.store.set(trackingStateAtom, state =>
        expireFix(state, 'interrupted'),
      );
    }
  }

  private storeCourse(): void {
    const {courseDeg} = this.store.get(trackingStateAtom).course;
    this.store.set(lastCourseAtom, {courseDeg});
  }

  private resetTracking(): void {
    const {courseDeg} = this.store.get(lastCourseAtom);
    this.store.set(trackingStateAtom, createTrackingState(courseDeg));
  }
}
