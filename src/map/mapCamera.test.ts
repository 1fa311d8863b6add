import {createMapCamera} from './mapCamera';

const TARGET = {lat: 10, lon: 20, isAnimated: true};

test.each([
  ['course', 1000],
  ['compass', 200],
])('a direction from the %s animates for %i ms', (source, expected) => {
  expect(
    createMapCamera(TARGET, 15, {degrees: 90, source}, false).durationMs,
  ).toBe(expected);
});

test('the map is north-up without a direction', () => {
  expect(createMapCamera(TARGET, 15, null, false).bearing).toBe(0);
});

test('a pole is clamped to the Mercator limit', () => {
  expect(createMapCamera({...TARGET, lat: 90}, 15, null, false).center).toEqual(
    [20, 85.051],
  );
});
