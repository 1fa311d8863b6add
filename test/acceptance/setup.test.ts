import {fireEvent, screen} from '@testing-library/react-native';

import {COLORS} from '@/constant/color';

import {advanceTime, launchApp} from '../harness/launchApp';
import {
  answerDialogs,
  FRESH_INSTALL,
  returnFromSystemSettings,
} from '../harness/permissionPrompts';
import {getHeading, pressButton} from '../harness/queries';

async function requestLocation(...answers) {
  const app = await launchApp(FRESH_INSTALL);
  await pressButton('Grant location');
  await answerDialogs(app.permissions, ...answers);
  return app;
}

test.each([
  [[], 'preciseLocation'],
  [['granted'], 'backgroundLocation'],
  [['granted', 'denied'], 'notifications'],
  [['denied'], undefined],
])(
  'after the answers %j the next dialog is %s',
  async (answers, expectedPermission) => {
    const {permissions} = await requestLocation(...answers);
    expect(permissions.dialog?.permission).toBe(expectedPermission);
  },
);

test('the location step is granted without background location', async () => {
  await requestLocation('granted', 'denied', 'denied');
  expect(screen.getByText('Allowed while in use')).toBeOnTheScreen();
});

test('a denied step is red', async () => {
  await requestLocation('denied');
  expect(screen.getByTestId('step-preciseLocation')).toHaveStyle({
    backgroundColor: COLORS.light.errorContainer,
  });
});

test.each([
  ['denied', 'Why location?'],
  ['approximate', 'Why precise location?'],
])('the answer %s leads to the sheet "%s"', async (answer, expectedTitle) => {
  await requestLocation(answer);
  await pressButton('Why? Location');
  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

test('the back button closes a sheet', async () => {
  await requestLocation('denied');
  await pressButton('Why? Location');

  fireEvent(screen.getByTestId('bottom-sheet'), 'requestClose');
  await advanceTime(1000);

  expect(screen.queryByText('Why location?')).toBeNull();
});

test('after a permanent denial the button opens the app settings', async () => {
  const {permissions} = await requestLocation('blocked');
  await pressButton('Open app settings');
  expect(permissions.openPage).toBe('app');
});

test('returning without the overlay permission marks the step as denied', async () => {
  const {permissions} = await launchApp(FRESH_INSTALL);
  await pressButton('Grant draw over apps');
  await returnFromSystemSettings(permissions);
  expect(screen.getByLabelText('Why? Draw over apps')).toBeOnTheScreen();
});

test('a device without the overlay settings page gets an explanation', async () => {
  const {permissions} = await launchApp(FRESH_INSTALL);
  permissions.unavailablePages = ['overlay'];
  await pressButton('Grant draw over apps');
  await pressButton('Why? Draw over apps');
  expect(
    screen.getByText(/This phone doesn’t offer the permission/),
  ).toBeOnTheScreen();
});

test('the battery step reports its grant', async () => {
  const {permissions} = await launchApp(FRESH_INSTALL);
  await pressButton('Exclude from battery optimisation');
  await returnFromSystemSettings(permissions, {batteryExclusion: true});
  expect(screen.getByText('Battery limits are off')).toBeOnTheScreen();
});

test('the service starts when location is the second required grant', async () => {
  const {permissions, overlayHost} = await launchApp(FRESH_INSTALL);
  await returnFromSystemSettings(permissions, {overlay: true});
  await pressButton('Grant location');
  await answerDialogs(permissions, 'granted');
  expect(overlayHost.isServiceRunning()).toBe(true);
});

test('the service starts when Android reports the overlay grant late', async () => {
  const {permissions, overlayHost} = await requestLocation(
    'granted',
    'granted',
    'granted',
  );
  await pressButton('Grant draw over apps');
  await returnFromSystemSettings(permissions);

  permissions.setGrants({overlay: true});
  await advanceTime(1000);

  expect(overlayHost.isServiceRunning()).toBe(true);
});

test('the service starts when the process died in system settings', async () => {
  const {overlayHost} = await launchApp({
    setupState: {isCompleted: false},
    command: null,
  });
  expect(overlayHost.isServiceRunning()).toBe(true);
});

test('after Skip the overlay cannot be started', async () => {
  await launchApp(FRESH_INSTALL);
  await pressButton('Skip for now');
  expect(screen.getByRole('button', {name: 'Show map'})).toBeDisabled();
});

test('Setup does not return on the next launch', async () => {
  const {services} = await launchApp(FRESH_INSTALL);
  await pressButton('Skip for now');
  await launchApp({services, command: null});
  expect(getHeading('Your map is off')).toBeOnTheScreen();
});
