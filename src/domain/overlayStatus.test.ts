import {resolveOverlayStatus} from './overlayStatus';

const NO_MAP = {
  hasLocationAccess: true,
  isLocationEnabled: true,
  isPaused: false,
  hasFreshFix: true,
  mapStatus: 'noMap',
};
const SEARCHING = {...NO_MAP, hasFreshFix: false};
const PAUSED = {...SEARCHING, isPaused: true};
const LOCATION_OFF = {...PAUSED, isLocationEnabled: false};
const LOCATION_DENIED = {...LOCATION_OFF, hasLocationAccess: false};

test.each([
  ['locationDenied', LOCATION_DENIED],
  ['locationOff', LOCATION_OFF],
  ['paused', PAUSED],
  ['searchingGps', SEARCHING],
  ['noMap', NO_MAP],
])('%s takes priority over the statuses after it', (expected, input) => {
  expect(resolveOverlayStatus(input)).toBe(expected);
});
