import {act, screen} from '@testing-library/react-native';

import {DEV_LICENSE_KEY} from '../../dev/FakeLicenseProvider';
import {convertKmhToMps} from '../builders';
import {
  doubleTapOverlay,
  dragResizeHandle,
  tapOverlay,
} from '../harness/gestures';
import {launchApp, launchOverlay} from '../harness/launchApp';
import {
  answerDialogs,
  FRESH_INSTALL,
  returnFromSystemSettings,
} from '../harness/permissionPrompts';
import {
  enterText,
  getHeading,
  getOverlay,
  getReadout,
  pressButton,
  selectOption,
} from '../harness/queries';

test('acceptance check 1: the overlay starts at the top right once both permissions are granted', async () => {
  const {permissions, overlayHost} = await launchApp(FRESH_INSTALL);

  await pressButton('Grant location');
  await answerDialogs(permissions, 'granted', 'granted', 'granted');
  await pressButton('Grant draw over apps');
  await returnFromSystemSettings(permissions, {overlay: true});

  expect(getHeading('Your map is on screen')).toBeOnTheScreen();
  expect(screen.getByTestId('overlay')).toBeOnTheScreen();
  expect(overlayHost.windowFrame).toEqual({
    x: 148,
    y: 44,
    width: 200,
    height: 240,
  });
});

test('acceptance check 2: 10 m/s shows as 19 kn and as 22 mph', async () => {
  const {emitFix} = await launchApp();
  emitFix({speedMs: 10});
  await pressButton('Settings');

  await selectOption('Speed', 'knots');
  expect(getReadout('speed')).toHaveTextContent('19kn');

  await selectOption('Speed', 'mph');
  expect(getReadout('speed')).toHaveTextContent('22mph');
});

test('acceptance check 3: 100 m shows as 328 ft', async () => {
  const {emitFix} = await launchApp();
  emitFix({altitudeM: 100});

  await pressButton('Settings');
  await selectOption('Altitude', 'feet');

  expect(getReadout('altitude')).toHaveTextContent('328 ft');
});

test('acceptance check 4: resizing stops at 120×120', async () => {
  const {overlayHost} = await launchOverlay();

  dragResizeHandle(150, -200);

  expect(overlayHost.windowFrame).toMatchObject({width: 120, height: 120});
});

test('acceptance check 5: a tap pauses location updates and a second tap resumes', async () => {
  const {overlayHost} = await launchOverlay();

  await tapOverlay();
  expect(getOverlay().getByText('Paused')).toBeOnTheScreen();
  expect(overlayHost.nativeState.isGpsEnabled).toBe(false);

  await tapOverlay();
  expect(getOverlay().queryByText('Paused')).toBeNull();
  expect(overlayHost.nativeState.isGpsEnabled).toBe(true);
});

test('acceptance check 6: a double tap iconifies and a tap restores the exact size', async () => {
  const {overlayHost, emitFix} = await launchOverlay({
    windowState: {width: 233, height: 311},
  });
  emitFix({speedMs: 20});

  await doubleTapOverlay();
  expect(screen.getByTestId('overlay-icon')).toHaveTextContent('72km/h');
  expect(overlayHost.windowFrame).toMatchObject({width: 48, height: 48});

  await tapOverlay();
  expect(overlayHost.windowFrame).toMatchObject({width: 233, height: 311});
});

test('acceptance check 7: the zoom goes from 17 to 14 after 3 s at 90 km/h', async () => {
  const {map, emitFixes} = await launchOverlay();
  // MapLibre's levels are one less than the levels in Settings.
  const getZoom = () => map.props.camera.zoom + 1;

  await emitFixes(1, {speedMs: convertKmhToMps(5)});
  expect(getZoom()).toBe(17);

  await emitFixes(3, {speedMs: convertKmhToMps(90)});
  expect(getZoom()).toBe(14);
});

test('acceptance check 8: the widget hides the overlay and the notification offers Show', async () => {
  const {overlayHost} = await launchOverlay();

  act(() => overlayHost.emitCommand('toggle'));

  expect(screen.queryByTestId('overlay')).toBeNull();
  expect(overlayHost.nativeState.notification.actions[0].label).toBe('Show');
});

test('acceptance check 9: satellite on the free tier opens Premium and the layer stays normal', async () => {
  const {map, emitFix} = await launchApp();
  emitFix();

  await pressButton('Settings');
  await selectOption('Map layer', 'Satellite, Premium');

  expect(getHeading('Premium')).toBeOnTheScreen();
  expect(Object.keys(map.props.mapStyle.sources)).toEqual(['normal']);
});

test('acceptance check 10: a valid key shows Active and unlocks satellite', async () => {
  await launchApp();
  await pressButton('Premium');

  await enterText('License key', DEV_LICENSE_KEY);
  await pressButton('Activate');
  expect(screen.getByText('Active')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Settings');
  await selectOption('Map layer', 'Satellite');
  expect(screen.getByRole('radio', {name: 'Satellite'})).toBeChecked();
});

test('acceptance check 10: an invalid key shows "Key not valid"', async () => {
  await launchApp();
  await pressButton('Premium');

  await enterText('License key', 'PH1-0000');
  await pressButton('Activate');

  expect(screen.getByText('Key not valid')).toBeOnTheScreen();
});

test('acceptance check 11: offline, the readouts update under "No map"', async () => {
  const {isOnline, emitFixes, emitFix} = await launchOverlay();
  await emitFixes(1);

  act(() => isOnline.emitValue(false));
  emitFix({speedMs: 25, lat: 51.2, lon: 71.5});

  expect(getOverlay().getByText('No map')).toBeOnTheScreen();
  expect(getReadout('speed')).toHaveTextContent('90km/h');
  expect(getReadout('coordinates')).toHaveTextContent('51.20000, 71.50000');
});

test('acceptance check 12: a priority chosen while stopped applies at the next start', async () => {
  const {overlayHost} = await launchApp({command: null});
  await pressButton('Settings');
  await selectOption('Priority', 'High');

  await pressButton('Back');
  await pressButton('Show map');

  expect(overlayHost.nativeState.notification).toMatchObject({
    title: 'Running',
    priority: 'high',
  });
});
