import {atom} from 'jotai/vanilla';

import {
  getIdleFrame,
  getMenuFrame,
  getWindowFrame,
} from '@/domain/window/windowGeometry';
import type {PanGesture} from '@/domain/window/windowGesture';
import {
  applyGesture,
  getGestureFrame,
  getResizeHandleSide,
} from '@/domain/window/windowGesture';
import type {Size} from '@/models/Geometry';
import {DEFAULT_WINDOW_STATE} from '@/models/WindowState';

import {createStableAtom} from './createStableAtom';
import {displayMetricsAtom} from './device';
import {windowStateAtom} from './overlay';

const NARROW_WINDOW_WIDTH = 180;

export const isMenuOpenAtom = atom(false);

/** The drag or resize in progress. Storage is written once, when it ends. */
export const panGestureAtom = atom<PanGesture | null>(null);

const contentFrameAtom = atom(get => {
  const state = get(windowStateAtom);
  const display = get(displayMetricsAtom);
  const gesture = get(panGestureAtom);
  return gesture
    ? getGestureFrame(state, gesture, display)
    : getIdleFrame(state, display);
});

/** Sent to Android. No component reads it, so a drag renders nothing. */
export const windowFrameAtom = createStableAtom(get => {
  const frame = get(contentFrameAtom);
  return get(isMenuOpenAtom)
    ? getMenuFrame(frame, get(displayMetricsAtom))
    : frame;
});

export const contentSizeAtom = createStableAtom<Size>(get => {
  const {width, height} = get(contentFrameAtom);
  return {width, height};
});

/** A narrow window omits icons and the north indicator, and shortens its texts. */
export const isNarrowWindowAtom = atom(
  get => get(contentSizeAtom).width < NARROW_WINDOW_WIDTH,
);

/** Follows the stored frame, so the side is constant during a gesture. */
export const resizeHandleSideAtom = atom(get => {
  const display = get(displayMetricsAtom);
  return getResizeHandleSide(
    getWindowFrame(get(windowStateAtom), display),
    display,
  );
});

export const endPanGestureAtom = atom(null, (get, set) => {
  const gesture = get(panGestureAtom);
  if (gesture) {
    set(
      windowStateAtom,
      applyGesture(get(windowStateAtom), gesture, get(displayMetricsAtom)),
    );
    set(panGestureAtom, null);
  }
});

export const resetWindowFrameAtom = atom(null, (get, set) => {
  const {x, y, width, height} = DEFAULT_WINDOW_STATE;
  set(windowStateAtom, {...get(windowStateAtom), x, y, width, height});
});
