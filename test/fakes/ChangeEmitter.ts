/** Lets the preview re-render when a fake's recorded state changes. */
export class ChangeEmitter {
  private readonly changeListeners = new Set<() => void>();

  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  };

  protected emitChange(): void {
    this.changeListeners.forEach(listener => listener());
  }
}
