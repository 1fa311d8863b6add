import {DEFAULT_WINDOW_STATE} from '@/models/WindowState';

import {PORTRAIT_DISPLAY} from '../../../test/fakes/FakeOverlayHost';
import {clampWindowSize, getIdleFrame, getMenuFrame} from './windowGeometry';

function getFrame(overrides) {
  return getIdleFrame(
    {...DEFAULT_WINDOW_STATE, ...overrides},
    PORTRAIT_DISPLAY,
  );
}

test('the maximum size is 90% of the width and 70% of the height', () => {
  expect(clampWindowSize({width: 999, height: 999}, PORTRAIT_DISPLAY)).toEqual({
    width: 324,
    height: 546,
  });
});

test('the minimum size wins over a smaller maximum', () => {
  expect(
    clampWindowSize(
      {width: 999, height: 999},
      {...PORTRAIT_DISPLAY, height: 150},
    ).height,
  ).toBe(120);
});

test.each([
  [-999, {x: 48 - 200, y: 32 + 48 - 240}],
  [999, {x: 360 - 48, y: 760 - 48}],
])(
  '48 dp of a window at %i stay in the usable area',
  (coordinate, expected) => {
    expect(getFrame({x: coordinate, y: coordinate})).toMatchObject(expected);
  },
);

test.each([
  [-999, {x: 0, y: 32}],
  [999, {x: 360 - 48, y: 760 - 48}],
])(
  'the whole icon of a window at %i stays in the usable area',
  (coordinate, expected) => {
    expect(
      getFrame({x: coordinate, y: coordinate, isIconified: true}),
    ).toMatchObject(expected);
  },
);

test('the menu moves a partly hidden window on screen', () => {
  expect(getMenuFrame(getFrame({x: 999, y: 999}), PORTRAIT_DISPLAY)).toEqual({
    x: 160,
    y: 520,
    width: 200,
    height: 240,
  });
});
