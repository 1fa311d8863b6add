import {createFix, METRES_PER_LATITUDE_DEGREE} from '../../../test/builders';
import {INITIAL_SPEED_STATE, updateSpeed} from './speed';

function getSpeedAfter(...fixes) {
  return fixes.reduce(
    (state, fix, index) => updateSpeed(state, fixes[index - 1] ?? null, fix),
    INITIAL_SPEED_STATE,
  ).speedMps;
}

/** A fix without a speed, on a track that moves north at 10 m/s. */
function createPositionFix(time, overrides = {}) {
  return createFix({
    time,
    lat: time / 100 / METRES_PER_LATITUDE_DEGREE,
    speedMs: null,
    ...overrides,
  });
}

test.each([
  [0.49, 0],
  [0.5, 0.5],
])('a reported %d m/s counts as %d', (speedMs, expected) => {
  expect(getSpeedAfter(createFix({speedMs}))).toBe(expected);
});

test.each([500, 1000, 5000])(
  'derives the speed from fixes %i ms apart',
  intervalMs => {
    expect(
      getSpeedAfter(createPositionFix(0), createPositionFix(intervalMs)),
    ).toBeCloseTo(10);
  },
);

test.each([499, 5001])(
  'derives no speed from fixes %i ms apart',
  intervalMs => {
    expect(
      getSpeedAfter(createPositionFix(0), createPositionFix(intervalMs)),
    ).toBeNull();
  },
);

test.each([
  [10, 10],
  [11, 3],
])(
  'after a reported 3 m/s, accuracy %i m results in %i m/s',
  (accuracyM, expected) => {
    expect(
      getSpeedAfter(
        createPositionFix(0, {speedMs: 3}),
        createPositionFix(1000, {accuracyM}),
      ),
    ).toBeCloseTo(expected);
  },
);

test.each([
  [50, expect.closeTo(10)],
  [51, null],
])(
  'with no reported speeds, the accuracy limit is 50 m (accuracy %i m)',
  (accuracyM, expected) => {
    expect(
      getSpeedAfter(createPositionFix(0, {accuracyM}), createPositionFix(1000)),
    ).toEqual(expected);
  },
);

test.each([
  [4999, 3],
  [5000, null],
])('after %i ms without a usable speed the speed is %s', (time, expected) => {
  expect(
    getSpeedAfter(
      createPositionFix(0, {speedMs: 3}),
      createPositionFix(time, {accuracyM: 99}),
    ),
  ).toBe(expected);
});

test('derives no speed from a position jump', () => {
  expect(
    getSpeedAfter(createPositionFix(0), createPositionFix(1000, {lat: 40})),
  ).toBeNull();
});

test('derives the speed across the antimeridian', () => {
  const west = createPositionFix(0, {lon: 179.99995});
  const east = createPositionFix(1000, {lat: 0, lon: -179.99995});
  expect(getSpeedAfter(west, east)).toBeCloseTo(11.12);
});
