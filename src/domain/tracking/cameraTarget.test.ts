import {METRES_PER_LATITUDE_DEGREE} from '../../../test/builders';
import {updateCameraTarget} from './cameraTarget';

const ORIGIN = {lat: 0, lon: 0, isAnimated: true};

test.each([
  {speedMps: 0, distanceM: 4.9, expectedDistanceM: 0},
  {speedMps: 0, distanceM: 5.1, expectedDistanceM: 5.1},
  {speedMps: 1, distanceM: 1, expectedDistanceM: 1},
])(
  'at $speedMps m/s a fix $distanceM m away moves the target $expectedDistanceM m',
  ({speedMps, distanceM, expectedDistanceM}) => {
    const position = {lat: distanceM / METRES_PER_LATITUDE_DEGREE, lon: 0};
    expect(
      updateCameraTarget(ORIGIN, position, speedMps).lat *
        METRES_PER_LATITUDE_DEGREE,
    ).toBeCloseTo(expectedDistanceM);
  },
);

test('jumps across the antimeridian', () => {
  expect(
    updateCameraTarget({...ORIGIN, lon: 179.9999}, {lat: 0, lon: -179.9999}, 20)
      .isAnimated,
  ).toBe(false);
});
