import type {Page} from '@playwright/test';

import type {Point} from '@/models/Geometry';

export interface Pointer {
  pressPointer(point: Point): Promise<unknown>;
  movePointer(point: Point): Promise<unknown>;
  releasePointer(): Promise<unknown>;
}

export async function createMousePointer({mouse}: Page): Promise<Pointer> {
  return {
    pressPointer: ({x, y}) => Promise.all([mouse.move(x, y), mouse.down()]),
    movePointer: ({x, y}) => mouse.move(x, y),
    releasePointer: () => mouse.up(),
  };
}

/** Playwright's own touchscreen can only tap. */
export async function createTouchPointer(page: Page): Promise<Pointer> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  return {
    pressPointer: point => dispatchTouch('touchStart', point),
    movePointer: point => dispatchTouch('touchMove', point),
    releasePointer: () => dispatchTouch('touchEnd'),
  };
}

export async function tapPoint(pointer: Pointer, point: Point) {
  await pointer.pressPointer(point);
  await pointer.releasePointer();
}

export async function dragPoint(
  page: Page,
  pointer: Pointer,
  {x, y}: Point,
  dx: number,
  dy: number,
) {
  await pointer.pressPointer({x, y});
  for (const progress of [0.5, 1]) {
    // PanResponder ignores a move with the timestamp of the previous one.
    await page.clock.runFor(16);
    await pointer.movePointer({x: x + dx * progress, y: y + dy * progress});
  }
  await pointer.releasePointer();
}
