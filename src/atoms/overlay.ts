import {atom} from 'jotai/vanilla';

import type {WindowFlags} from '@/domain/overlayReducer';
import {getOverlayMode, reduceWindowState} from '@/domain/overlayReducer';
import type {OverlayCommand} from '@/models/OverlayCommand';
import {serviceStateSchema} from '@/models/ServiceState';
import {STORAGE_KEYS} from '@/models/storageKeys';
import {windowStateSchema} from '@/models/WindowState';

import {createRecordAtom} from './createRecordAtom';
import {createStableAtom} from './createStableAtom';

export const serviceStateAtom = createRecordAtom(
  STORAGE_KEYS.serviceState,
  serviceStateSchema,
);

export const windowStateAtom = createRecordAtom(
  STORAGE_KEYS.windowState,
  windowStateSchema,
);

export const isServiceRunningAtom = atom(
  get => get(serviceStateAtom).status === 'running',
);

export const windowFlagsAtom = createStableAtom<WindowFlags>(get => {
  const {isPaused, isIconified, isHidden} = get(windowStateAtom);
  return {isPaused, isIconified, isHidden};
});

export const overlayModeAtom = atom(get =>
  getOverlayMode(get(isServiceRunningAtom), get(windowFlagsAtom)),
);

/** Applies `command` for a running service. Subscribers see both records change at once. */
export const applyCommandAtom = atom(
  null,
  (get, set, command: OverlayCommand) => {
    set(windowStateAtom, reduceWindowState(get(windowStateAtom), command));
    if (!get(isServiceRunningAtom)) {
      set(serviceStateAtom, {
        status: 'running',
        startedAt: Date.now(),
        stopReason: null,
      });
    }
  },
);
