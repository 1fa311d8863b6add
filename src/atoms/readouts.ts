import type {Getter} from 'jotai/vanilla';
import {atom} from 'jotai/vanilla';

import {getStatusHeight, resolveOverlayStatus} from '@/domain/overlayStatus';
import type {ReadoutSelection} from '@/domain/readouts/readoutLayout';
import {getReadoutLayout} from '@/domain/readouts/readoutLayout';
import type {Measurements} from '@/domain/readouts/readouts';
import {createReadouts, NO_MEASUREMENTS} from '@/domain/readouts/readouts';
import {createSpokenSummary} from '@/domain/readouts/spokenSummary';

import {createStableAtom} from './createStableAtom';
import {locationAvailabilityAtom} from './device';
import {mapHealthAtom} from './map';
import {windowFlagsAtom} from './overlay';
import {settingsAtom} from './settings';
import {directionAtom, hasFreshFixAtom, trackingStateAtom} from './tracking';
import {contentSizeAtom} from './windowFrame';

const ICON_SELECTION: ReadoutSelection = {
  speed: true,
  direction: false,
  degrees: false,
  altitude: false,
  coordinates: false,
};

export const overlayStatusAtom = atom(get => {
  const {isPaused, isIconified} = get(windowFlagsAtom);
  const hasMap = !isIconified && !get(settingsAtom).infoOnly;
  return resolveOverlayStatus({
    ...get(locationAvailabilityAtom),
    isPaused,
    hasFreshFix: get(hasFreshFixAtom),
    mapStatus: hasMap ? get(mapHealthAtom).status : null,
  });
});

/** The height that the status takes from the readouts when there is no map to cover. */
export const readoutInsetTopAtom = atom(get =>
  get(settingsAtom).infoOnly ? getStatusHeight(get(overlayStatusAtom)) : 0,
);

export const readoutLayoutAtom = createStableAtom(get => {
  const {width, height} = get(contentSizeAtom);
  return getReadoutLayout(
    {width, height: height - get(readoutInsetTopAtom)},
    get(settingsAtom),
  );
});

export const readoutsAtom = createStableAtom(get => {
  const {isIconified, isPaused} = get(windowFlagsAtom);
  const selection = isIconified
    ? ICON_SELECTION
    : get(readoutLayoutAtom).selection;
  return createReadouts(
    readMeasurements(get),
    get(settingsAtom),
    selection,
    isPaused,
  );
});

export const spokenSummaryAtom = atom(get =>
  createSpokenSummary(get(readoutsAtom), get(overlayStatusAtom)),
);

function readMeasurements(get: Getter): Measurements {
  const {fix, speed} = get(trackingStateAtom);
  if (fix === null || !get(hasFreshFixAtom)) {
    return NO_MEASUREMENTS;
  }
  return {
    speedMps: speed.speedMps,
    direction: get(directionAtom),
    altitudeM: fix.altitudeM,
    position: fix,
  };
}
