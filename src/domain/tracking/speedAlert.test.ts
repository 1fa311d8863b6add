import {convertKmhToMps} from '../../../test/builders';
import {INITIAL_SPEED_ALERT_STATE, updateSpeedAlert} from './speedAlert';

const THRESHOLD_MPS = convertKmhToMps(100);

test.each([
  ['does not trigger at the threshold', [100, 100, 100], false],
  ['does not trigger after 1 s', [101, 101], false],
  ['triggers after 2 s', [101, 101, 101], true],
  ['restarts the delay after a dip', [101, 101, 99, 101, 101], false],
  ['does not rearm 2 km/h below', [101, 101, 101, 98], true],
  ['rearms 3 km/h below', [101, 101, 101, 97], false],
])('%s', (_title, speedsKmh, expected) => {
  const {isTriggered} = speedsKmh.reduce(
    (state, speedKmh, second) =>
      updateSpeedAlert(
        state,
        convertKmhToMps(speedKmh),
        second * 1000,
        THRESHOLD_MPS,
      ),
    INITIAL_SPEED_ALERT_STATE,
  );
  expect(isTriggered).toBe(expected);
});
