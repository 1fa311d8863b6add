import type {Observable} from '@/services/Services';

export class FakeObservable<Value> implements Observable<Value> {
  private listener: ((value: Value) => void) | null = null;

  constructor(private value: Value) {}

  subscribe(listener: (value: Value) => void): void {
    this.listener = listener;
    listener(this.value);
  }

  emitValue(value: Value): void {
    this.value = value;
    this.listener?.(value);
  }
}
