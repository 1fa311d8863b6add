import type {PreviewPage} from '../../test/e2e/PreviewPage';
import {createGrants} from '../../test/fakes/FakePermissions';
import {DEV_ENTITLEMENT} from '../FakeLicenseProvider';
import type {Scenario} from './Scenario';

const FRESH_INSTALL: Scenario = {
  setupState: {isCompleted: false},
  grants: createGrants(false),
};
const RUNNING: Scenario = {isServiceRunning: true, fix: {}};
const PREMIUM: Scenario = {entitlement: DEV_ENTITLEMENT};

async function denyOverlayStep(preview: PreviewPage): Promise<void> {
  await preview.pressButton('Grant location');
  await preview.answerPrompt('Approximate only');
  await preview.pressButton('Exclude from battery optimisation');
  await preview.answerPrompt('Allow');
  await preview.pressButton('Grant draw over apps');
  await preview.answerPrompt('Go back');
}

async function submitLicenseKey(preview: PreviewPage): Promise<void> {
  await preview.pressButton('Premium');
  await preview.activity.getByLabel('License key').fill('PH1-7K2M-90QD-X4TA');
  await preview.pressButton('Activate');
}

async function writeMessage(preview: PreviewPage): Promise<void> {
  await preview.pressButton('Contact');
  await preview.activity.getByLabel('Subject').fill('Idea for sailing');
  await preview.activity
    .getByLabel('Message')
    .fill('Could the window also show how far I’ve sailed today?');
}

/** Returns steps that press each button of `names` in order. */
function createPressSteps(...names: string[]): Scenario['runSteps'] {
  return async preview => {
    for (const name of names) {
      await preview.pressButton(name);
    }
  };
}

function createScrollSteps(heading: string): Scenario['runSteps'] {
  return async preview => {
    await preview.pressButton('Settings');
    await preview.activity
      .getByRole('heading', {name: heading, exact: true})
      .evaluate(element => element.scrollIntoView());
  };
}

export const SCREEN_SCENARIOS: Record<string, Scenario> = {
  setup: FRESH_INSTALL,
  'setup-denied': {...FRESH_INSTALL, runSteps: denyOverlayStep},
  'setup-why': {
    ...FRESH_INSTALL,
    runSteps: preview =>
      denyOverlayStep(preview).then(() =>
        preview.pressButton('Why? Draw over apps'),
      ),
  },
  'home-running': {...RUNNING, runSteps: preview => preview.waitForTiles()},
  'home-paused': {
    ...RUNNING,
    windowState: {isPaused: true},
    settings: {touchLock: true},
  },
  'home-iconified': {...RUNNING, windowState: {isIconified: true}},
  'home-hidden': {...RUNNING, windowState: {isHidden: true}},
  'home-stopped': {grants: {notifications: false, batteryExclusion: false}},
  'home-banners': {grants: createGrants(false)},
  'home-location-off': {
    runSteps: preview => preview.togglePanelCheckbox('Location switched off'),
  },
  'other-app': {
    ...RUNNING,
    runSteps: preview =>
      preview
        .waitForTiles()
        .then(() => preview.togglePanelCheckbox('Another app in front')),
  },
  settings: {runSteps: createPressSteps('Settings')},
  'settings-map': {runSteps: createScrollSteps('Map')},
  'settings-window': {runSteps: createScrollSteps('Window')},
  'settings-readouts': {
    ...PREMIUM,
    settings: {speedAlertThresholdMps: 25},
    runSteps: createScrollSteps('Readouts'),
  },
  'settings-about': {runSteps: createScrollSteps('About')},
  'settings-zoom-range': {
    ...PREMIUM,
    runSteps: createPressSteps('Settings', 'Zoom range'),
  },
  premium: {runSteps: createPressSteps('Premium')},
  'premium-checking': {
    async runSteps(preview) {
      await preview.page.getByLabel('Toggle the control panel').click();
      await preview.panel.getByLabel('Response delay').fill('9');
      await preview.page.getByLabel('Toggle the control panel').click();
      await submitLicenseKey(preview);
    },
  },
  'premium-rejected': {runSteps: submitLicenseKey},
  'premium-active': {...PREMIUM, runSteps: createPressSteps('Premium')},
  'premium-unverified': {
    ...PREMIUM,
    licenseProvider: {isOffline: true},
    runSteps: createPressSteps('Premium'),
  },
  'premium-invalid': {
    ...PREMIUM,
    licenseProvider: {isKeyRevoked: true},
    runSteps: createPressSteps('Premium'),
  },
  'premium-deactivate': {
    ...PREMIUM,
    runSteps: createPressSteps('Premium', 'Deactivate this device'),
  },
  error: {
    ...PREMIUM,
    async runSteps(preview) {
      // Makes the license details throw.
      await preview.page.evaluate('Date.prototype.toDateString = null');
      await preview.pressButton('Premium');
    },
  },
  'contact-errors': {runSteps: createPressSteps('Contact', 'Send')},
  'contact-copied': {
    async runSteps(preview) {
      await preview.togglePanelCheckbox('Not installed');
      await writeMessage(preview);
      await preview.pressButton('Send');
    },
  },
  'contact-discard': {
    runSteps: preview =>
      writeMessage(preview).then(() => preview.pressButton('Back')),
  },
};
