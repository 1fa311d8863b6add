import {createFix} from '../../../test/builders';
import {
  createCourseState,
  isCompassSelected,
  resolveDirection,
  updateCourse,
} from './direction';

const HELD_COURSE = createCourseState(10);

test.each([
  ['movement', 1.5, {degrees: 90, isUncertain: false}],
  ['movement', 1.49, {degrees: 10, isUncertain: true}],
  ['auto', 0.5, {degrees: 90, isUncertain: false}],
  ['auto', 0, {degrees: 10, isUncertain: true}],
])('%s mode at %d m/s gives %j', (mode, speedMps, expected) => {
  const course = updateCourse(
    HELD_COURSE,
    createFix({courseDeg: 90}),
    speedMps,
    mode,
  );
  expect(resolveDirection(course, null, mode)).toMatchObject(expected);
});

test('a fix without a course holds the last one', () => {
  expect(
    updateCourse(HELD_COURSE, createFix({courseDeg: null}), 20, 'movement'),
  ).toMatchObject({courseDeg: 10, isHeld: true});
});

test('there is no direction before the first course', () => {
  expect(
    resolveDirection(createCourseState(null), null, 'movement'),
  ).toBeNull();
});

test.each([
  ['compass', true, {degrees: 190, isUncertain: false}],
  ['compass', false, {degrees: 190, isUncertain: true}],
  ['auto', true, {degrees: 190, isUncertain: false}],
  ['auto', false, {degrees: 10, isUncertain: true}],
])(
  '%s mode with a compass reading (accurate: %s) gives %j',
  (mode, isAccurate, expected) => {
    expect(
      resolveDirection(HELD_COURSE, {degrees: 190, isAccurate}, mode),
    ).toMatchObject(expected);
  },
);

test.each([
  [4.2, 120_000, false],
  [4.2, 120_001, true],
  [4.1, 1000, true],
])(
  'in auto mode, a stop after %d m/s selects the compass at %i ms: %s',
  (speedMps, time, expected) => {
    const moving = updateCourse(
      HELD_COURSE,
      createFix({time: 0}),
      speedMps,
      'auto',
    );
    const stopped = updateCourse(moving, createFix({time}), 0, 'auto');
    expect(isCompassSelected(stopped, 'auto')).toBe(expected);
  },
);
