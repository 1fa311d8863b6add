import {createFix, createSettings} from '../../../test/builders';
import {applyFix, createTrackingState, expireFix} from './trackingState';

function applyFixes(initialState, ...fixOverrides) {
  return fixOverrides.reduce(
    (state, overrides) =>
      applyFix(state, createFix(overrides), createSettings()),
    initialState,
  );
}

const FRESH_STATE = applyFixes(createTrackingState(null), {time: 1000});

test.each([
  {time: 1000},
  {time: 999},
  {time: Infinity},
  {lat: NaN},
  {lat: 90.1},
  {lon: -180.1},
])('ignores a fix with %p', overrides => {
  expect(applyFixes(FRESH_STATE, {time: 2000, ...overrides})).toBe(FRESH_STATE);
});

test.each([
  ['speedMs', -1],
  ['speedMs', Infinity],
  ['altitudeM', NaN],
  ['altitudeM', 1e21],
  ['courseDeg', NaN],
])('%s %d counts as null', (field, value) => {
  expect(
    applyFixes(FRESH_STATE, {time: 2000, [field]: value}).fix[field],
  ).toBeNull();
});

test('ignores a repeated fix after it became stale', () => {
  expect(
    applyFixes(expireFix(FRESH_STATE, 'stale'), {time: 1000}).fixStatus,
  ).toBe('stale');
});

test('recovers from a far-future time once that fix is stale', () => {
  const state = expireFix(applyFixes(FRESH_STATE, {time: 1e15}), 'stale');
  expect(applyFixes(state, {time: 7000}).fixStatus).toBe('fresh');
});

test('a stale fix resets the zoom hold', () => {
  const state = expireFix(
    applyFixes(FRESH_STATE, {time: 2000, speedMs: 0}),
    'stale',
  );
  expect(applyFixes(state, {time: 9000, speedMs: 0}).autoZoom.zoom).toBe(15);
});

test.each([
  ['moves', FRESH_STATE, true],
  ['jumps after a gap', expireFix(FRESH_STATE, 'stale'), false],
])('the camera %s', (_title, state, expected) => {
  expect(
    applyFixes(state, {time: 9000, lat: 51.154}).cameraTarget.isAnimated,
  ).toBe(expected);
});

test.each([
  [3999, 20],
  [4000, 30],
])(
  'a fix at %i ms leaves the notification speed at %i m/s',
  (time, expected) => {
    expect(
      applyFixes(FRESH_STATE, {time, speedMs: 30}).notificationSpeed.speedMps,
    ).toBe(expected);
  },
);
