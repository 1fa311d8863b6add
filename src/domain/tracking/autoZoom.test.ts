import {convertKmhToMps, createSettings} from '../../../test/builders';
import {INITIAL_AUTO_ZOOM_STATE, resolveZoom, updateAutoZoom} from './autoZoom';

/** Each segment is `[speedKmh, fixCount]` at 1 Hz. Returns the sequence of distinct zooms. */
function getZoomSequence(segments, hasHysteresis = false) {
  const speedsKmh = segments.flatMap(([speedKmh, fixCount]) =>
    Array(fixCount).fill(speedKmh),
  );
  const zooms = [];
  let state = INITIAL_AUTO_ZOOM_STATE;
  for (const [second, speedKmh] of speedsKmh.entries()) {
    state = updateAutoZoom(
      state,
      convertKmhToMps(speedKmh),
      second * 1000,
      hasHysteresis,
    );
    if (state.zoom !== zooms.at(-1)) {
      zooms.push(state.zoom);
    }
  }
  return zooms;
}

test.each([
  [9.9, 17],
  [10, 16],
  [39.9, 16],
  [40, 15],
  [79.9, 15],
  [80, 14],
  [119.9, 14],
  [120, 13],
])('a first speed of %d km/h sets zoom %i at once', (speedKmh, expected) => {
  expect(getZoomSequence([[speedKmh, 1]])).toEqual([expected]);
});

test('a band held for 2 s changes nothing', () => {
  expect(
    getZoomSequence([
      [5, 1],
      [90, 3],
    ]),
  ).toEqual([17]);
});

test('another band restarts the hold', () => {
  expect(
    getZoomSequence([
      [5, 1],
      [50, 3],
      [90, 3],
    ]),
  ).toEqual([17]);
});

test.each([
  [13, 14],
  [17, 16],
])('zoom %i is clamped to %i by the range 14 to 16', (zoom, expected) => {
  expect(
    resolveZoom(
      {zoom, pending: null},
      createSettings({zoomMin: 14, zoomMax: 16}),
    ),
  ).toBe(expected);
});

describe('with hysteresis', () => {
  test.each([
    {fromKmh: 50, toKmh: 90, heldS: 3, expected: [15, 14]},
    {fromKmh: 90, toKmh: 61, heldS: 300, expected: [14]},
    {fromKmh: 90, toKmh: 59, heldS: 14, expected: [14]},
    {fromKmh: 90, toKmh: 59, heldS: 15, expected: [14, 15]},
    {fromKmh: 50, toKmh: 6, heldS: 59, expected: [15]},
    {fromKmh: 50, toKmh: 6, heldS: 60, expected: [15, 17]},
  ])(
    '$fromKmh km/h, then $toKmh km/h for $heldS s, gives $expected',
    ({fromKmh, toKmh, heldS, expected}) => {
      expect(
        getZoomSequence(
          [
            [fromKmh, 1],
            [toKmh, heldS + 1],
          ],
          true,
        ),
      ).toEqual(expected);
    },
  );

  test('78 and 82 km/h alternating every 4 s change the zoom once', () => {
    const segments = Array.from({length: 60}, (_, index) => [
      index % 2 ? 82 : 78,
      4,
    ]);
    expect(getZoomSequence(segments, true)).toEqual([15, 14]);
  });

  test('accelerating from a red light does not zoom in', () => {
    expect(
      getZoomSequence(
        [
          [50, 1],
          [0, 30],
          [7.2, 1],
        ],
        true,
      ),
    ).toEqual([15]);
  });
});
