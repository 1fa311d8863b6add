import {expect} from '@playwright/test';

import {test} from './PreviewPage';

const WIDEST_FIX = {
  speedMs: 52.2,
  courseDeg: 308,
  altitudeM: 8848,
  lat: -33.8688,
  lon: -151.2093,
};
const WIDTHS = [120, 135, 150, 165, 180, 200, 250, 324];
const HEIGHTS = [120, 140, 170, 200, 240, 340, 546];

/** Runs in the page. Returns the texts that are truncated, outside the window or overlapping. */
function findClippedTexts(overlay) {
  const bounds = overlay.getBoundingClientRect();
  const texts = [...overlay.querySelectorAll('div[dir=auto]')];
  const isClipped = text => {
    const box = text.getBoundingClientRect();
    const isOutside =
      box.left < bounds.left ||
      box.right > bounds.right ||
      box.top < bounds.top ||
      box.bottom > bounds.bottom;
    const isOverlapping = texts
      .filter(other => other !== text)
      .map(other => other.getBoundingClientRect())
      .some(
        other =>
          box.left < other.right - 1 &&
          other.left < box.right - 1 &&
          box.top < other.bottom - 1 &&
          other.top < box.bottom - 1,
      );
    return text.scrollWidth > text.clientWidth || isOutside || isOverlapping;
  };
  return texts.length === 0
    ? ['no text']
    : texts.filter(isClipped).map(text => text.textContent);
}

for (const settings of [
  {},
  {coordinateFormat: 'ddm', cornerRadius: 32},
  {infoOnly: true},
  {infoOnly: true, coordinateFormat: 'ddm'},
]) {
  test(`the widest readouts fit each window size with ${JSON.stringify(settings)}`, async ({
    preview,
    page,
  }) => {
    await preview.openApp({
      fix: WIDEST_FIX,
      settings: {altitudeUnit: 'ft', ...settings},
    });
    await expect(preview.overlay).toContainText('188');
    await page.evaluate(() => document.fonts.ready);
    const {
      x,
      y,
      width: startWidth,
      height: startHeight,
    } = await preview.getOverlayFrame();
    const moveHandle = (width, height) =>
      page.mouse.move(x + startWidth - width + 10, y + height - 10);

    await moveHandle(startWidth, startHeight);
    await Promise.all([page.mouse.down(), moveHandle(120, 120)]);
    for (const width of WIDTHS) {
      for (const height of HEIGHTS) {
        await moveHandle(width, height);
        await expect
          .poll(() => preview.getOverlayFrame())
          .toMatchObject({width, height});
        expect(
          await preview.overlay.evaluate(findClippedTexts),
          `${width}×${height}`,
        ).toEqual([]);
      }
    }
  });
}

test('three digits fit the icon', async ({preview}) => {
  await preview.openApp({fix: WIDEST_FIX, windowState: {isIconified: true}});
  await expect(preview.overlay).toContainText('188');
  expect(await preview.overlay.evaluate(findClippedTexts)).toEqual([]);
});
