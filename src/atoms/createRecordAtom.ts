import isEqual from 'fast-deep-equal';
import type {WritableAtom} from 'jotai/vanilla';
import {atom} from 'jotai/vanilla';

import type {KeyValueStorage} from '@/models/KeyValueStorage';
import type {RecordSchema} from '@/models/parseRecord';
import {parseRecord} from '@/models/parseRecord';

import {createInjectedAtom} from './createInjectedAtom';

export const storageAtom = createInjectedAtom<KeyValueStorage>('storage');

/** Loads the record at `key` on the first read, and stores each change synchronously. */
export function createRecordAtom<Value extends object>(
  key: string,
  schema: RecordSchema<Value>,
): WritableAtom<Value, [Value], void> {
  const loadedAtom = atom(get =>
    parseRecord(schema, get(storageAtom).getString(key)),
  );
  const writtenAtom = atom<Value | null>(null);
  const recordAtom: WritableAtom<Value, [Value], void> = atom(
    get => get(writtenAtom) ?? get(loadedAtom),
    (get, set, value) => {
      if (!isEqual(value, get(recordAtom))) {
        get(storageAtom).set(key, JSON.stringify(value));
        set(writtenAtom, value);
      }
    },
  );
  return recordAtom;
}
