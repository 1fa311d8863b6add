import isEqual from 'fast-deep-equal';
import type {Atom, Getter} from 'jotai/vanilla';
import {atom} from 'jotai/vanilla';
import {selectAtom} from 'jotai/vanilla/utils';

/** A derived atom that keeps its previous object, and notifies nobody, while the value is equal. */
export function createStableAtom<Value>(
  read: (get: Getter) => Value,
  isSameValue: (a: Value, b: Value) => boolean = isEqual,
): Atom<Value> {
  return selectAtom(atom(read), value => value, isSameValue);
}
