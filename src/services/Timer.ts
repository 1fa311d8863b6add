/** A restartable one-shot timer. */
export class Timer {
  private timeoutId: ReturnType<typeof setTimeout> | null = null;

  get isPending(): boolean {
    return this.timeoutId !== null;
  }

  /** Replaces a pending callback. */
  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.timeoutId = setTimeout(() => {
      this.timeoutId = null;
      callback();
    }, delayMs);
  }

  cancel(): void {
    if (this.timeoutId !== null) {
      clearTimeout(this.timeoutId);
      this.timeoutId = null;
    }
  }
}
