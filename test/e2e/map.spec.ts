import {createCanvas, loadImage} from '@napi-rs/canvas';
import {expect} from '@playwright/test';

import {MAP_PALETTES} from '@/map/style/palette';

import {test} from './PreviewPage';

/** The share of the element's pixels that have the RGB colour `color`. */
async function getColorShare(locator, color) {
  const image = await loadImage(await locator.screenshot());
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const pixels = Buffer.from(
    context.getImageData(0, 0, image.width, image.height).data,
  )
    .toString('hex')
    .match(/.{8}/g);
  return (
    pixels.filter(pixel => `#${pixel}` === `${color.toLowerCase()}ff`).length /
    pixels.length
  );
}

async function startWithFault(preview, fault) {
  await preview.openApp({isServiceRunning: false});
  await preview.selectNetworkFault(fault);
  await preview.pressButton('Show map');
  await expect(preview.overlay.getByTestId('map-view')).toBeAttached();
}

async function expectCoordinatesToChange(preview) {
  const coordinates = preview.overlay.getByTestId('coordinates');
  await expect(coordinates).toHaveText(/^51\./);
  await expect(coordinates).not.toHaveText(await coordinates.innerText());
}

test('the map draws the river from the tiles', async ({preview}) => {
  await preview.openApp({fix: {}});
  await preview.waitForTiles();
  await expect
    .poll(() => getColorShare(preview.overlay, MAP_PALETTES.light.water))
    .toBeGreaterThan(0.05);
});

for (const [fault, expectedHint] of [
  ['offline', 'No map'],
  ['unauthorized', 'Map unavailable'],
  ['not-found', 'No map'],
  ['rate-limited', 'No map'],
  ['server-error', 'No map'],
  ['garbage', 'No map'],
]) {
  test(`the fault ${fault} shows "${expectedHint}" over live readouts`, async ({
    preview,
  }) => {
    await startWithFault(preview, fault);
    await expect(preview.overlay).toContainText(expectedHint);
    await expectCoordinatesToChange(preview);
  });
}

test('the readouts do not wait for a server that hangs', async ({preview}) => {
  await startWithFault(preview, 'hang');
  await expectCoordinatesToChange(preview);
});

test('a failing source is not requested again for each fix', async ({
  preview,
  page,
}) => {
  const sourceRequests = [];
  page.on(
    'request',
    request =>
      request.url().includes('/normal.json') && sourceRequests.push(request),
  );
  await startWithFault(preview, 'server-error');
  await expectCoordinatesToChange(preview);
  await expectCoordinatesToChange(preview);
  expect(sourceRequests).toHaveLength(1);
});

test('the map recovers on reconnection', async ({preview}) => {
  await startWithFault(preview, 'offline');
  await expectCoordinatesToChange(preview);
  await preview.selectNetworkFault('none');
  await preview.waitForTiles();
  await expect(preview.overlay).not.toContainText('No map');
});
