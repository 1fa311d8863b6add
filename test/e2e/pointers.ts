import type {Page} from '@playwright/test';

import type {Point} from '@/models/Geometry';

export interface Pointer {
  pressAt(point: Point): Promise<unknown>;
  moveTo(point: Point): Promise<unknown>;
  release(): Promise<unknown>;
}

export async function createMousePointer({mouse}: Page): Promise<Pointer> {
  return {
    pressAt: ({x, y}) => Promise.all([mouse.move(x, y), mouse.down()]),
    moveTo: ({x, y}) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

/** Playwright's own touchscreen can only tap. */
export async function createTouchPointer(page: Page): Promise<Pointer> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  return {
    pressAt: point => dispatchTouch('touchStart', point),
    moveTo: point => dispatchTouch('touchMove', point),
    release: () => dispatchTouch('touchEnd'),
  };
}

export async function tapPoint(pointer: Pointer, point: Point) {
  await pointer.pressAt(point);
  await pointer.release();
}

export async function dragPoint(
  page: Page,
  pointer: Pointer,
  {x, y}: Point,
  dx: number,
  dy: number,
) {
  await pointer.pressAt({x, y});
  for (const progress of [0.5, 1]) {
    // PanResponder ignores a move with the timestamp of the previous one.
    await page.clock.runFor(16);
    await pointer.moveTo({x: x + dx * progress, y: y + dy * progress});
  }
  await pointer.release();
}
