import type {Vibrator} from '@/services/Services';

export class FakeVibrator implements Vibrator {
  vibrationCount = 0;

  vibrate(): void {
    this.vibrationCount += 1;
  }
}
