import {expect} from '@playwright/test';

import {DEV_LICENSE_KEY} from '../../dev/FakeLicenseProvider';
import {test} from './PreviewPage';

test('a newcomer gets from Setup to a live map', async ({preview, page}) => {
  await page.goto('/');

  await preview.pressButton('Grant location');
  await preview.answerPrompt('Allow');
  await preview.answerPrompt('Allow');
  await preview.answerPrompt('Allow');
  await preview.pressButton('Exclude from battery optimisation');
  await preview.answerPrompt('Allow');
  await preview.pressButton('Grant draw over apps');
  await preview.answerPrompt('Allow');

  await expect(preview.activity).toContainText('Your map is on screen');
  await preview.waitForTiles();
});

test('a locked layer leads to Premium, and a key unlocks it', async ({
  preview,
}) => {
  const satelliteOption = preview.activity.getByRole('radio', {
    name: 'Satellite',
  });
  await preview.openApp({isServiceRunning: false});

  await preview.pressButton('Settings');
  await satelliteOption.click();
  await preview.activity
    .getByLabel('License key')
    .fill(DEV_LICENSE_KEY.toLowerCase());
  await preview.pressButton('Activate');
  await preview.pressButton('Back');
  await satelliteOption.click();

  await expect(satelliteOption).toBeChecked();
});

test('Contact opens the mail composer', async ({preview}) => {
  await preview.openApp({isServiceRunning: false});

  await preview.pressButton('Contact');
  await preview.activity.getByLabel('Subject').fill('Q&A');
  await preview.activity.getByLabel('Message').fill('100%?');
  await preview.pressButton('Send');

  await expect(preview.panel.getByTestId('opened-url')).toContainText(
    'mailto:support@porthole.example?subject=Q%26A&body=100%25%3F',
  );
});

test('a setting survives a reload', async ({preview, page}) => {
  await preview.openApp({fix: {}});
  await preview.pressButton('Settings');
  await preview.activity.getByRole('radio', {name: 'knots'}).click();

  await page.reload();

  await expect(preview.overlay.getByTestId('speed')).toHaveText('39kn');
});
