import type {
  DisplayMetrics,
  Frame,
  HorizontalSide,
  Point,
} from '@/models/Geometry';
import type {WindowState} from '@/models/WindowState';

import {
  alignFrame,
  clampPosition,
  clampWindowSize,
  getIdleFrame,
  getUsableArea,
} from './windowGeometry';

const HANDLE_TARGET_SIZE = 48;

export interface PanGesture {
  /** Where the touch began, relative to the window. */
  origin: Point;
  dx: number;
  dy: number;
}

/** The handle is on the bottom corner nearer the screen's centre. */
export function getResizeHandleSide(
  frame: Frame,
  display: DisplayMetrics,
): HorizontalSide {
  return frame.x + frame.width / 2 > display.width / 2 ? 'left' : 'right';
}

/** The frame to display while `gesture` drags or resizes the window. */
export function getGestureFrame(
  state: WindowState,
  gesture: PanGesture,
  display: DisplayMetrics,
): Frame {
  const frame = getIdleFrame(state, display);
  return isResizeGesture(frame, gesture, display)
    ? resizeFrame(frame, gesture, display)
    : clampPosition(
        {...frame, x: frame.x + gesture.dx, y: frame.y + gesture.dy},
        display,
      );
}

/** The state to store when `gesture` ends. Only a resize changes the stored size. */
export function applyGesture(
  state: WindowState,
  gesture: PanGesture,
  display: DisplayMetrics,
): WindowState {
  const frame = getGestureFrame(state, gesture, display);
  if (isResizeGesture(getIdleFrame(state, display), gesture, display)) {
    return {...state, ...frame};
  }
  const {x, y} = state.isIconified
    ? alignFrame(frame, clampWindowSize(state, display), display)
    : frame;
  return {...state, x, y};
}

function isResizeGesture(
  frame: Frame,
  {origin}: PanGesture,
  display: DisplayMetrics,
): boolean {
  const distanceFromSide =
    getResizeHandleSide(frame, display) === 'left'
      ? origin.x
      : frame.width - origin.x;
  return (
    distanceFromSide <= HANDLE_TARGET_SIZE &&
    frame.height - origin.y <= HANDLE_TARGET_SIZE &&
    hasDragArea(frame, display)
  );
}

/** False for the icon, and for a window with little more than its handle on screen. */
function hasDragArea(frame: Frame, display: DisplayMetrics): boolean {
  const area = getUsableArea(display);
  const visibleWidth =
    Math.min(frame.x + frame.width, area.x + area.width) -
    Math.max(frame.x, area.x);
  const visibleHeight =
    Math.min(frame.y + frame.height, area.y + area.height) -
    Math.max(frame.y, area.y);
  return Math.max(visibleWidth, visibleHeight) >= 2 * HANDLE_TARGET_SIZE;
}

/** The top edge and the edge opposite the handle stay fixed. */
function resizeFrame(
  frame: Frame,
  {dx, dy}: PanGesture,
  display: DisplayMetrics,
): Frame {
  const isLeftHandle = getResizeHandleSide(frame, display) === 'left';
  const size = clampWindowSize(
    {width: frame.width + (isLeftHandle ? -dx : dx), height: frame.height + dy},
    display,
  );
  const x = isLeftHandle ? frame.x + frame.width - size.width : frame.x;
  return clampPosition({x, y: frame.y, ...size}, display);
}
