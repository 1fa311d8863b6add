import {useSyncExternalStore} from 'react';

import type {ChangeEmitter} from '../../test/fakes/ChangeEmitter';

export function useFakeState<Value>(
  fake: ChangeEmitter,
  read: () => Value,
): Value {
  return useSyncExternalStore(fake.subscribeToChanges, read);
}
