import {defineConfig} from '@playwright/test';
import which from 'which';

import {DEMO_DRIVE_URL} from './dev/tile-server/environment';

const PREVIEW_URL = 'http://127.0.0.1:8080';

export default defineConfig({
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  // The map is drawn without a GPU, which is slow on a small machine.
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 1240, height: 820},
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: [
    {
      command: 'npm run tile-server',
      url: DEMO_DRIVE_URL,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: 'npm run preview',
      url: `${PREVIEW_URL}/preview.js`,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
