import {DEFAULT_WINDOW_STATE} from '@/models/WindowState';

import {
  LANDSCAPE_DISPLAY,
  PORTRAIT_DISPLAY,
} from '../../../test/fakes/FakeOverlayHost';
import {applyGesture} from './windowGesture';

const BOTTOM_LEFT = {x: 5, y: 235};
const BOTTOM_RIGHT = {x: 195, y: 235};

function panWindow(state, origin, dx, dy, display = PORTRAIT_DISPLAY) {
  return applyGesture(
    {...DEFAULT_WINDOW_STATE, ...state},
    {origin, dx, dy},
    display,
  );
}

test('a window on the left resizes from its bottom right corner', () => {
  expect(panWindow({x: 0}, BOTTOM_RIGHT, 30, 0)).toMatchObject({
    x: 0,
    width: 230,
  });
});

test('the corner without the handle drags', () => {
  expect(panWindow({x: 0}, BOTTOM_LEFT, 30, 0)).toMatchObject({
    x: 30,
    width: 200,
  });
});

test('the handle drags when it is all that is on screen', () => {
  expect(panWindow({x: 312, y: -160}, BOTTOM_LEFT, -100, 100)).toMatchObject({
    x: 212,
    y: -60,
    width: 200,
  });
});

test('a drag does not store the size that rotation clamped', () => {
  expect(
    panWindow({height: 500}, {x: 100, y: 10}, -30, 0, LANDSCAPE_DISPLAY).height,
  ).toBe(500);
});

test('an icon dragged to a corner restores to that corner', () => {
  expect(
    panWindow({isIconified: true}, {x: 24, y: 24}, -999, 999),
  ).toMatchObject({x: 0, y: 760 - 240});
});
