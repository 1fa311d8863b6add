import type {KeyValueStorage} from '@/models/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  writeCount = 0;

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    this.values.set(key, value);
    this.writeCount += 1;
  }

  /** Stores `record` as an earlier process would have, without counting a write. */
  seedRecord(key: string, record: object): void {
    this.values.set(key, JSON.stringify(record));
  }
}
