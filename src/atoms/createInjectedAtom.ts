import isEqual from 'fast-deep-equal';
import type {WritableAtom} from 'jotai/vanilla';
import {atom} from 'jotai/vanilla';

/** An atom with no default: `createRuntime` sets it from a service before the first read. */
export function createInjectedAtom<Value>(
  name: string,
): WritableAtom<Value, [Value], void> {
  const valueAtom = atom<Value | undefined>(undefined);
  return atom(
    get => {
      const value = get(valueAtom);
      if (value === undefined) {
        throw new Error(`Atom "${name}" was read before it was set.`);
      }
      return value;
    },
    (get, set, value) => {
      if (!isEqual(value, get(valueAtom))) {
        set(valueAtom, value);
      }
    },
  );
}
