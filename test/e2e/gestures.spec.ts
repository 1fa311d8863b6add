import {expect} from '@playwright/test';

import {
  createMousePointer,
  createTouchPointer,
  dragPoint,
  tapPoint,
} from './pointers';
import {test} from './PreviewPage';

const POINTER_FACTORIES = {
  mouse: createMousePointer,
  touch: createTouchPointer,
};

for (const [pointerType, createPointer] of Object.entries(POINTER_FACTORIES)) {
  test.describe(pointerType, () => {
    let pointer;

    test.use({hasTouch: pointerType === 'touch'});

    test.beforeEach(async ({preview, page}) => {
      await page.clock.install({time: 0});
      await preview.openApp({fix: {}});
      await expect(preview.overlay).toContainText('72');
      // With a paused clock, a slow machine cannot turn a tap into a long press.
      await page.clock.pauseAt(600_000);
      pointer = await createPointer(page);
    });

    test('a drag moves the window', async ({preview, page}) => {
      const frame = await preview.getOverlayFrame();
      await dragPoint(
        page,
        pointer,
        await preview.getOverlayCenter(),
        -100,
        200,
      );
      await expect
        .poll(() => preview.getOverlayFrame())
        .toEqual({...frame, x: frame.x - 100, y: frame.y + 200});
    });

    test('the handle resizes the window', async ({preview, page}) => {
      const {x, y, height} = await preview.getOverlayFrame();
      await dragPoint(
        page,
        pointer,
        {x: x + 12, y: y + height - 12},
        -100,
        100,
      );
      await expect
        .poll(() => preview.getOverlayFrame())
        .toEqual({x: x - 100, y, width: 300, height: 340});
    });

    test('a tap pauses', async ({preview, page}) => {
      await tapPoint(pointer, await preview.getOverlayCenter());
      await page.clock.runFor(400);
      await expect(preview.overlay).toContainText('Paused');
    });

    test('a double tap iconifies', async ({preview}) => {
      const center = await preview.getOverlayCenter();
      await tapPoint(pointer, center);
      await tapPoint(pointer, center);
      await expect(preview.overlay.getByTestId('overlay-icon')).toBeVisible();
    });

    test('a long press opens the menu, which stays open on release', async ({
      preview,
      page,
    }) => {
      await pointer.pressPointer(await preview.getOverlayCenter());
      await page.clock.resume();
      await expect(preview.overlay.getByTestId('overlay-menu')).toBeVisible();
      await pointer.releasePointer();
      await expect(preview.overlay.getByTestId('overlay-menu')).toBeVisible();
    });
  });
}
