import {clampNumber} from '@/domain/math';
import type {DisplayMetrics, Frame, Size} from '@/models/Geometry';
import type {WindowState} from '@/models/WindowState';
import {MIN_WINDOW_SIZE} from '@/models/WindowState';

export const ICON_SIZE = 48;

const MIN_VISIBLE_LENGTH = 48;
const DEFAULT_MARGIN = 12;
const MAX_WIDTH_RATIO = 0.9;
const MAX_HEIGHT_RATIO = 0.7;
const MENU_SIZE: Size = {width: 200, height: 240};

/** The screen less the system bars and the cutout. */
export function getUsableArea(display: DisplayMetrics): Frame {
  return {
    x: display.insetLeft,
    y: display.insetTop,
    width: display.width - display.insetLeft - display.insetRight,
    height: display.height - display.insetTop - display.insetBottom,
  };
}

export function clampWindowSize(size: Size, display: DisplayMetrics): Size {
  const maxWidth = display.width * MAX_WIDTH_RATIO;
  const maxHeight = display.height * MAX_HEIGHT_RATIO;
  return {
    width: Math.round(clampNumber(size.width, MIN_WINDOW_SIZE, maxWidth)),
    height: Math.round(clampNumber(size.height, MIN_WINDOW_SIZE, maxHeight)),
  };
}

/** Keeps `MIN_VISIBLE_LENGTH` of `frame` inside the usable area on each axis. */
export function clampPosition(frame: Frame, display: DisplayMetrics): Frame {
  const area = getUsableArea(display);
  return {
    ...frame,
    x: clampNumber(
      frame.x,
      area.x + MIN_VISIBLE_LENGTH - frame.width,
      area.x + area.width - MIN_VISIBLE_LENGTH,
    ),
    y: clampNumber(
      frame.y,
      area.y + MIN_VISIBLE_LENGTH - frame.height,
      area.y + area.height - MIN_VISIBLE_LENGTH,
    ),
  };
}

/** The stored frame, clamped to `display`. */
export function getWindowFrame(
  state: WindowState,
  display: DisplayMetrics,
): Frame {
  const area = getUsableArea(display);
  const size = clampWindowSize(state, display);
  const x = state.x ?? area.x + area.width - size.width - DEFAULT_MARGIN;
  const y = state.y ?? area.y + DEFAULT_MARGIN;
  return clampPosition({x, y, ...size}, display);
}

/** The frame of the window or the icon, with no gesture in progress. */
export function getIdleFrame(
  state: WindowState,
  display: DisplayMetrics,
): Frame {
  const frame = getWindowFrame(state, display);
  return state.isIconified
    ? alignFrame(frame, {width: ICON_SIZE, height: ICON_SIZE}, display)
    : frame;
}

/** Grows `frame` to fit the menu and moves it fully on screen. */
export function getMenuFrame(frame: Frame, display: DisplayMetrics): Frame {
  const width = Math.max(frame.width, MENU_SIZE.width);
  const height = Math.max(frame.height, MENU_SIZE.height);
  return alignFrame(frame, clampWindowSize({width, height}, display), display);
}

/**
 * Returns a frame of `size` inside the usable area, at the same relative
 * position as `frame`: a window in a corner becomes an icon in that corner,
 * and the reverse.
 */
export function alignFrame(
  frame: Frame,
  size: Size,
  display: DisplayMetrics,
): Frame {
  const area = getUsableArea(display);
  const xRatio = getOffsetRatio(frame.x - area.x, area.width - frame.width);
  const yRatio = getOffsetRatio(frame.y - area.y, area.height - frame.height);
  return {
    x: area.x + xRatio * (area.width - size.width),
    y: area.y + yRatio * (area.height - size.height),
    width: size.width,
    height: size.height,
  };
}

function getOffsetRatio(offset: number, maxOffset: number): number {
  return maxOffset === 0 ? 0 : clampNumber(offset / maxOffset, 0, 1);
}
