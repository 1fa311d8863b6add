import fc from 'fast-check';

import {mapCameraAtom} from '@/atoms/map';
import {readoutsAtom} from '@/atoms/readouts';

import {createFix, createHeading} from '../builders';
import {startProcess} from '../harness/startProcess';

const OPTIONS = {seed: 20270109, numRuns: 200};

const anyNumber = fc.oneof(
  fc.double(),
  fc.integer({min: -90_000, max: 90_000}).map(value => value / 1000),
  fc.constantFrom(NaN, Infinity, -Infinity, -0, 90, -90, 180, -180, 359.6, 360),
);

const anyFix = fc.record({
  lat: anyNumber,
  lon: anyNumber,
  altitudeM: fc.option(anyNumber),
  speedMs: fc.option(anyNumber),
  courseDeg: fc.option(anyNumber),
  accuracyM: anyNumber,
  time: fc.oneof(
    {weight: 5, arbitrary: fc.nat(20).map(second => second * 1000)},
    fc.constantFrom(NaN, Infinity, -Infinity),
  ),
});

const anyHeading = fc.record({
  magneticDeg: anyNumber,
  trueDeg: fc.option(anyNumber),
  accuracy: anyNumber,
});

const anySession = fc.record({
  settings: fc.record({
    directionMode: fc.constantFrom('compass', 'movement', 'auto'),
    coordinateFormat: fc.constantFrom('dd', 'ddm'),
    showSpeedDecimal: fc.boolean(),
  }),
  samples: fc.array(fc.tuple(anyFix, anyHeading)),
});

function runSession({settings, samples}) {
  const {runtime, locationSource} = startProcess({settings});
  for (const [fix, heading] of samples) {
    locationSource.emitFix(fix);
    locationSource.emitHeading(heading);
    jest.advanceTimersByTime(1000);
  }
  return {store: runtime.store, locationSource};
}

test('any input gives valid readouts or "--"', () => {
  fc.assert(
    fc.property(anySession, session => {
      const {speed, direction, altitude, coordinates} =
        runSession(session).store.get(readoutsAtom);
      expect(speed.text).toMatch(/^(--|\d{1,4}|\d\.\d)$/);
      expect(direction.text).toMatch(/^(--|(?!360)\d{1,3}° [NESW]{1,2})$/);
      expect(altitude.text).toMatch(/^(--|0|-?[1-9]\d{0,4})$/);
      expect(coordinates.text).toMatch(
        /^(--|((?!-0\.00000)-?\d+\.\d{5}(, )?){2}|(\d+°[0-5]\d\.\d{3}′[NSEW] ?){2})$/,
      );
    }),
    OPTIONS,
  );
});

test('any input gives a finite camera', () => {
  fc.assert(
    fc.property(anySession, session => {
      const camera = runSession(session).store.get(mapCameraAtom);
      fc.pre(camera !== null);
      expect(
        [...camera.center, camera.zoom, camera.bearing].every(Number.isFinite),
      ).toBe(true);
    }),
    OPTIONS,
  );
});

test('the next good fix recovers from any input', () => {
  fc.assert(
    fc.property(anySession, session => {
      const {store, locationSource} = runSession(session);
      locationSource.emitFix(createFix({time: 21_000}));
      locationSource.emitHeading(createHeading(42));
      expect(store.get(readoutsAtom)).toMatchObject({
        speed: {text: '72'},
        direction: {degrees: expect.any(Number)},
        altitude: {text: '347'},
      });
    }),
    OPTIONS,
  );
});

test('a burst of 1,000 fixes ends on the last one', () => {
  const {runtime, locationSource} = startProcess();
  for (let index = 1; index <= 1000; index += 1) {
    locationSource.emitFix(createFix({time: index, speedMs: index / 100}));
  }
  expect(runtime.store.get(readoutsAtom).speed.text).toBe('36');
});
