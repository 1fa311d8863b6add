import {act, screen} from '@testing-library/react-native';

import {LANDSCAPE_DISPLAY, PORTRAIT_DISPLAY} from '../fakes/FakeOverlayHost';
import {launchApp, launchOverlay} from '../harness/launchApp';
import {returnFromSystemSettings} from '../harness/permissionPrompts';
import {getHeading, getReadout, pressButton} from '../harness/queries';

test('losing the overlay permission shows its banner on Home', async () => {
  const {permissions, overlayHost} = await launchApp();
  permissions.setGrants({overlay: false});
  act(() => overlayHost.emitServiceStopped('overlayPermissionLost'));
  expect(screen.getByText('Overlay permission needed')).toBeOnTheScreen();
});

test.each([
  [{hasLocationAccess: false}, 'Location needed'],
  [{isLocationEnabled: false}, 'Location is off'],
])(
  '%j replaces the readouts with the banner "%s"',
  async (availability, expectedBanner) => {
    const {locationSource, emitFix} = await launchOverlay();
    emitFix();
    act(() => locationSource.emitAvailability(availability));
    expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
    expect(getReadout('speed-value')).toHaveTextContent('--');
  },
);

test('the location banner opens Home', async () => {
  const {locationSource} = await launchApp();
  await pressButton('Settings');
  act(() => locationSource.emitAvailability({isLocationEnabled: false}));
  await pressButton('Location is off. Open Porthole');
  expect(getHeading('Porthole')).toBeOnTheScreen();
});

test('GPS resumes when a revoked location permission is granted again', async () => {
  const {permissions, overlayHost} = await launchApp({
    command: 'restore',
    grants: {preciseLocation: false},
  });
  await returnFromSystemSettings(permissions, {preciseLocation: true});
  expect(overlayHost.nativeState.isGpsEnabled).toBe(true);
});

test('GPS follows the screen', async () => {
  const {overlayHost} = await launchOverlay();

  act(() => overlayHost.emitScreenState(false));
  expect(overlayHost.nativeState.isGpsEnabled).toBe(false);

  act(() => overlayHost.emitScreenState(true));
  expect(overlayHost.nativeState.isGpsEnabled).toBe(true);
});

test('screen off clears the speed in the notification at once', async () => {
  const {overlayHost, emitFix} = await launchOverlay();
  emitFix();
  expect(overlayHost.nativeState.notification.title).toBe('Running · 72 km/h');

  act(() => overlayHost.emitScreenState(false));
  expect(overlayHost.nativeState.notification.title).toBe('Running');
});

test('screen on does not show the fix from before screen off', async () => {
  const {overlayHost, emitFix} = await launchOverlay();
  emitFix();
  act(() => overlayHost.emitScreenState(false));
  act(() => overlayHost.emitScreenState(true));
  expect(getReadout('speed-value')).toHaveTextContent('--');
});

describe('a display change', () => {
  const windowState = {x: 20, y: 500, width: 300, height: 400};

  test.each([
    ['rotation', LANDSCAPE_DISPLAY, {x: 20, y: 292, width: 300, height: 252}],
    [
      'a density change',
      {...PORTRAIT_DISPLAY, width: 300, height: 650},
      {x: 20, y: 500, width: 270, height: 400},
    ],
  ])('by %s clamps the window', async (_cause, display, expectedFrame) => {
    const {overlayHost} = await launchOverlay({windowState});
    act(() => overlayHost.emitDisplayMetrics(display));
    expect(overlayHost.windowFrame).toEqual(expectedFrame);
  });

  test('is undone by rotating back', async () => {
    const {overlayHost} = await launchOverlay({windowState});
    act(() => overlayHost.emitDisplayMetrics(LANDSCAPE_DISPLAY));
    act(() => overlayHost.emitDisplayMetrics(PORTRAIT_DISPLAY));
    expect(overlayHost.windowFrame).toEqual(windowState);
  });
});

test('the overlay keeps updating after the task is swiped away', async () => {
  const {destroyActivity, emitFix} = await launchApp();
  destroyActivity();
  emitFix();
  expect(getReadout('speed-value')).toHaveTextContent('72');
});
