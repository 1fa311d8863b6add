import {atom} from 'jotai/vanilla';

import {deriveNativeState} from '@/domain/nativeState';

import {createStableAtom} from './createStableAtom';
import {isScreenOnAtom, locationAvailabilityAtom} from './device';
import {overlayModeAtom, windowFlagsAtom} from './overlay';
import {settingsAtom} from './settings';
import {
  hasFreshFixAtom,
  isCompassSelectedAtom,
  trackingStateAtom,
} from './tracking';

const notificationSpeedAtom = atom(get => {
  const sample = get(trackingStateAtom).notificationSpeed;
  return sample && get(hasFreshFixAtom) ? sample.speedMps : null;
});

export const nativeStateAtom = createStableAtom(get =>
  deriveNativeState({
    ...get(locationAvailabilityAtom),
    mode: get(overlayModeAtom),
    isPaused: get(windowFlagsAtom).isPaused,
    isScreenOn: get(isScreenOnAtom),
    hasFreshFix: get(hasFreshFixAtom),
    isCompassSelected: get(isCompassSelectedAtom),
    notificationSpeedMps: get(notificationSpeedAtom),
    settings: get(settingsAtom),
  }),
);

export const isWindowVisibleAtom = atom(
  get => get(nativeStateAtom).isWindowVisible,
);

export const isCompassEnabledAtom = atom(
  get => get(nativeStateAtom).isCompassEnabled,
);
