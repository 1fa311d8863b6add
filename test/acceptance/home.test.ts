import {act, screen} from '@testing-library/react-native';

import {launchApp} from '../harness/launchApp';
import {
  answerDialogs,
  returnFromSystemSettings,
} from '../harness/permissionPrompts';
import {pressButton} from '../harness/queries';
import {PREMIUM} from '../harness/startProcess';

test.each([
  [[], 'Running'],
  [['Pause'], 'Paused'],
  [['Pause', 'Resume'], 'Running'],
  [['Hide map'], 'Hidden'],
  [['Pause', 'Hide map', 'Show map'], 'Running'],
  [['Stop'], 'Stopped'],
  [['Stop', 'Show map'], 'Running'],
])(
  'after the buttons %j the state is %s',
  async (buttonNames, expectedState) => {
    await launchApp();
    for (const name of buttonNames) {
      await pressButton(name);
    }
    expect(screen.getByTestId('overlay-mode')).toHaveTextContent(expectedState);
  },
);

test('an icon has the state Iconified', async () => {
  await launchApp({windowState: {isIconified: true}});
  expect(screen.getByTestId('overlay-mode')).toHaveTextContent('Iconified');
});

test.each([
  [{}, 'Tap it to pause, double-tap to shrink it.'],
  [
    {singleTap: 'iconify', doubleTap: 'pause'},
    'Tap it to shrink, double-tap to pause it.',
  ],
  [{doubleTap: 'none'}, 'Tap it to pause, hold it for the menu.'],
])(
  'the help line follows the tap actions %j',
  async (settings, expectedText) => {
    await launchApp({...PREMIUM, settings});
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('granting the overlay permission from its banner starts the service, also after Stop', async () => {
  const {permissions, overlayHost} = await launchApp({
    grants: {overlay: false},
    serviceState: {stopReason: 'user'},
    command: null,
  });
  await pressButton('Overlay permission needed. Fix');
  await returnFromSystemSettings(permissions, {overlay: true});
  expect(overlayHost.isServiceRunning()).toBe(true);
});

test('granting location from its banner starts the service', async () => {
  const {permissions, overlayHost} = await launchApp({
    grants: {preciseLocation: false, approximateLocation: false},
    command: null,
  });
  await pressButton('Location permission needed. Fix');
  await answerDialogs(permissions, 'granted');
  expect(overlayHost.isServiceRunning()).toBe(true);
});

test('a banner leads to the app settings after a permanent denial', async () => {
  const {permissions} = await launchApp({
    grants: {preciseLocation: false},
    command: null,
  });
  await pressButton('Precise location needed. Fix');
  await answerDialogs(permissions, 'blocked');
  await pressButton('Open settings');
  expect(permissions.openPage).toBe('app');
});

test('the "Location is off" banner opens the location settings', async () => {
  const {permissions, locationSource} = await launchApp();
  act(() => locationSource.emitAvailability({isLocationEnabled: false}));
  await pressButton('Location is off. Fix');
  expect(permissions.openPage).toBe('location');
});

test.each([
  ['notifications', 'Allow notifications'],
  ['backgroundLocation', 'Allow location all the time'],
])('the hint for %s requests it', async (permission, label) => {
  const {permissions} = await launchApp({grants: {[permission]: false}});
  await pressButton(label);
  expect(permissions.dialog.permission).toBe(permission);
});

test('the battery hint opens the battery page', async () => {
  const {permissions} = await launchApp({grants: {batteryExclusion: false}});
  await pressButton('Lift battery limits');
  expect(permissions.openPage).toBe('battery');
});
