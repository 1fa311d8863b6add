import {screen} from '@testing-library/react-native';

import {DEV_LICENSE_KEY} from '../../dev/FakeLicenseProvider';
import {createTestServices} from '../createTestServices';
import {advanceTime, launchApp} from '../harness/launchApp';
import {enterText, getHeading, pressButton} from '../harness/queries';
import {PREMIUM} from '../harness/startProcess';

async function openPremium({
  providerState = {},
  sourceUrls = {},
  ...records
} = {}) {
  const services = createTestServices();
  Object.assign(services.licenseProvider, providerState);
  Object.assign(services.configuration.map.sourceUrls, sourceUrls);
  const app = await launchApp({services, ...records});
  await pressButton('Premium');
  return app;
}

async function submitKey(key = DEV_LICENSE_KEY) {
  await enterText('License key', key);
  await pressButton('Activate');
}

test('"Buy Premium" opens the checkout page', async () => {
  const {urlLauncher} = await openPremium();
  await pressButton('Buy Premium');
  expect(urlLauncher.openedUrl).toBe('https://shop.example/porthole');
});

test('"Buy Premium" reports a missing browser', async () => {
  const {urlLauncher} = await openPremium();
  urlLauncher.hasHandler = false;
  await pressButton('Buy Premium');
  expect(screen.getByText(/Couldn’t open the checkout page/)).toBeOnTheScreen();
});

test('a key pasted from an e-mail activates', async () => {
  const {clipboard} = await openPremium();
  clipboard.text = ' ph1–test\r\n— 2k7m‑8qz4\n';
  await pressButton('Paste key');
  await pressButton('Activate');
  expect(getHeading('Premium is active')).toBeOnTheScreen();
});

test('an empty key is reported without a request', async () => {
  const {licenseProvider} = await openPremium();
  await submitKey('  ');
  expect(screen.getByText('Enter or paste your license key')).toBeOnTheScreen();
  expect(licenseProvider.requestCount).toBe(0);
});

test('a 1 MB paste is refused and the typed key is kept', async () => {
  const {clipboard} = await openPremium();
  await enterText('License key', 'PH1-');
  clipboard.text = 'A'.repeat(1_000_000);
  await pressButton('Paste key');
  expect(screen.getByText(/too long for a key/)).toBeOnTheScreen();
  expect(screen.getByLabelText('License key')).toHaveDisplayValue('PH1-');
});

test('a slow activation shows its progress', async () => {
  await openPremium({providerState: {responseDelayMs: 3000}});
  await submitKey();
  expect(screen.getByRole('button', {name: 'Checking key…'})).toBeBusy();
});

test.each([
  [{isOffline: true}, /Check your connection/],
  [{responseDelayMs: 20_000}, /took too long/],
  [{isKeyRevoked: true}, /has been withdrawn/],
])('the provider state %j shows %s', async (providerState, expectedMessage) => {
  await openPremium({providerState});
  await submitKey();
  await advanceTime(10_000);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['Deactivate', 'free'],
  ['Keep Premium', 'active'],
])(
  'answering the deactivation with "%s" gives the status %s',
  async (answer, expectedStatus) => {
    const {runtime} = await openPremium(PREMIUM);
    await pressButton('Deactivate this device');
    await pressButton(answer);
    expect(runtime.entitlementService.getStatus()).toBe(expectedStatus);
  },
);

test('an unreachable provider at launch shows Unverified', async () => {
  await openPremium({...PREMIUM, providerState: {isOffline: true}});
  expect(screen.getByText('Unverified')).toBeOnTheScreen();
});

test('a key refused at launch is explained', async () => {
  await openPremium({...PREMIUM, providerState: {isKeyRevoked: true}});
  expect(screen.getByText('Your key is no longer valid')).toBeOnTheScreen();
});

test.each([
  [{traffic: null}, 'Not available yet'],
  [{terrain: null}, 'Not available yet: terrain'],
])('the missing source %j is marked "%s"', async (sourceUrls, expectedText) => {
  await openPremium({sourceUrls});
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
