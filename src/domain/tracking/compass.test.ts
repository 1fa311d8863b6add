import {createHeading} from '../../../test/builders';
import {filterHeading} from './compass';

test.each([
  [0, 100, 20],
  [359, 1, 359.4],
  [1, 351, 359],
])(
  'one step from %i° towards %i° gives %d°',
  (degrees, sampleDeg, expected) => {
    expect(
      filterHeading({degrees, isAccurate: true}, createHeading(sampleDeg))
        .degrees,
    ).toBeCloseTo(expected);
  },
);

test('prefers the true heading', () => {
  expect(filterHeading(null, createHeading(10, {trueDeg: 18})).degrees).toBe(
    18,
  );
});

test.each([
  [1, false],
  [2, true],
])('accuracy %i is accurate: %s', (accuracy, expected) => {
  expect(filterHeading(null, createHeading(10, {accuracy})).isAccurate).toBe(
    expected,
  );
});

test('ignores a sample without a finite angle', () => {
  const previous = {degrees: 10, isAccurate: true};
  expect(filterHeading(previous, createHeading(NaN))).toBe(previous);
});
