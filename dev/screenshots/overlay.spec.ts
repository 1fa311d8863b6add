import type {Settings} from '@/models/Settings';

import type {PreviewPage} from '../../test/e2e/PreviewPage';
import {test} from '../../test/e2e/PreviewPage';
import {DEV_ENTITLEMENT} from '../FakeLicenseProvider';
import type {Scenario} from './Scenario';
import {ANIMATION_DELAY_MS, COLOR_SCHEMES, OUTPUT_DIRECTORY} from './Scenario';

const WINDOW_SIZES = {
  minimum: {width: 120, height: 120},
  default: {width: 200, height: 240},
  large: {width: 300, height: 340},
};

const WIDEST_FIX = {speedMs: 52.2, courseDeg: 308, altitudeM: 8848};
const WIDEST_UNITS: Partial<Settings> = {
  altitudeUnit: 'ft',
  coordinateFormat: 'ddm',
};
const SPEED_ALERT = {
  settings: {speedAlertThresholdMps: 30},
  fix: {speedMs: 35.6},
};
const ICON = {windowState: {isIconified: true}, runSteps: waitForFix};

function waitForTiles(preview: PreviewPage): Promise<void> {
  return preview.waitForTiles();
}

function waitForFix({overlay}: PreviewPage): Promise<void> {
  return overlay.getByTestId('speed-value').filter({hasText: /\d/}).waitFor();
}

async function pauseOverlay(preview: PreviewPage): Promise<void> {
  await waitForFix(preview);
  await preview.pressButton('Pause', preview.panel);
}

function createFaultScenario(fault: string, badge: string): Scenario {
  return {
    isServiceRunning: false,
    async runSteps(preview) {
      await preview.selectNetworkFault(fault);
      await preview.pressButton('Widget: stopped', preview.panel);
      await preview.overlay.getByText(badge).waitFor();
    },
  };
}

const SCENARIOS: Record<string, Scenario> = {
  running: {},
  widest: {fix: WIDEST_FIX, settings: WIDEST_UNITS},
  paused: {
    runSteps: preview =>
      preview.waitForTiles().then(() => pauseOverlay(preview)),
  },
  searching: {
    async runSteps(preview) {
      await preview.waitForTiles();
      await preview.togglePanelCheckbox('GPS signal lost');
      await preview.overlay.getByText('Searching GPS').waitFor();
    },
  },
  offline: createFaultScenario('offline', 'No map'),
  refused: createFaultScenario('refused', 'Map unavailable'),
  'location-lost': {
    grants: {preciseLocation: false},
    runSteps: ({overlay}) => overlay.getByText('Location needed').waitFor(),
  },
  'location-off': {
    runSteps: preview => preview.togglePanelCheckbox('Location switched off'),
  },
  error: {
    isServiceRunning: false,
    async runSteps(preview) {
      // Makes the attribution throw.
      await preview.page.evaluate('String.prototype.lastIndexOf = null');
      await preview.pressButton('Widget: stopped', preview.panel);
      await preview.page.getByText('Tap to reload').waitFor();
    },
  },
  menu: {runSteps: preview => preview.openMenu()},
  'menu-free': {entitlement: {}, runSteps: preview => preview.openMenu()},
  traffic: {
    settings: {traffic: true},
    fix: {speedMs: 0},
    lastCourse: {courseDeg: 42},
  },
  terrain: {settings: {baseLayer: 'terrain'}},
  'satellite-alert': {
    ...SPEED_ALERT,
    settings: {...SPEED_ALERT.settings, baseLayer: 'satellite'},
  },
  sailing: {
    settings: {
      northUp: true,
      speedUnit: 'kn',
      showSpeedDecimal: true,
      showAltitude: false,
      coordinateFormat: 'ddm',
    },
    fix: {speedMs: 2.5, courseDeg: 135},
  },
  'round-translucent': {
    settings: {cornerRadius: 32, opacity: 60},
    windowState: {x: 12},
    fix: WIDEST_FIX,
  },
  'touch-lock': {
    settings: {touchLock: true},
    runSteps: preview =>
      preview.waitForTiles().then(() => preview.overlay.click()),
  },
  'info-only': {settings: {infoOnly: true}, runSteps: waitForFix},
  'info-only-paused': {
    settings: {infoOnly: true, ...WIDEST_UNITS},
    windowState: {height: 120},
    fix: WIDEST_FIX,
    runSteps: pauseOverlay,
  },
  icon: {...ICON, fix: WIDEST_FIX},
  'icon-paused': {...ICON, runSteps: pauseOverlay},
  'icon-alert': {...ICON, ...SPEED_ALERT},
};

for (const colorScheme of COLOR_SCHEMES) {
  for (const [sizeName, size] of Object.entries(WINDOW_SIZES)) {
    for (const [name, {runSteps = waitForTiles, ...state}] of Object.entries(
      SCENARIOS,
    )) {
      const path = `overlay-${sizeName}-${colorScheme}/${name}.png`;
      test(path, async ({preview, page}) => {
        await preview.openApp({
          entitlement: DEV_ENTITLEMENT,
          fix: {},
          ...state,
          windowState: {...size, ...state.windowState},
        });
        await preview.togglePanelCheckbox('Another app in front');
        if (colorScheme === 'dark') {
          await preview.togglePanelCheckbox('Dark mode');
        }
        await runSteps(preview);
        await page.waitForTimeout(ANIMATION_DELAY_MS);
        await page
          .locator('.overlay-window')
          .screenshot({path: `${OUTPUT_DIRECTORY}/${path}`});
      });
    }
  }
}
