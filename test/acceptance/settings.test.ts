import {act, screen} from '@testing-library/react-native';

import {COLORS} from '@/constant/color';

import {createHeading} from '../builders';
import {createTestServices} from '../createTestServices';
import {doubleTapOverlay, tapOverlay} from '../harness/gestures';
import {launchApp} from '../harness/launchApp';
import {
  getOverlay,
  getReadout,
  moveSlider,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../harness/queries';
import {PREMIUM} from '../harness/startProcess';

/** Opens Settings with Premium active and one fix on the overlay. */
async function openSettings({fix = {}, ...options} = {}) {
  const app = await launchApp({...PREMIUM, ...options});
  app.emitFix(fix);
  await pressButton('Settings');
  return app;
}

describe('Units', () => {
  test('coordinateFormat', async () => {
    await openSettings({fix: {lat: -33.8688, lon: 151.2093}});
    await selectOption('Coordinates', 'minutes');
    expect(getReadout('coordinates')).toHaveTextContent(
      '33°52.128′S 151°12.558′E',
    );
  });
});

describe('Map', () => {
  test('baseLayer', async () => {
    const {map} = await openSettings();
    await selectOption('Map layer', 'Satellite');
    expect(map.props.mapStyle.sources).toHaveProperty('satellite');
  });

  test('traffic', async () => {
    const {map} = await openSettings();
    await toggleSwitch('Traffic');
    expect(map.props.mapStyle.sources).toHaveProperty('traffic');
  });

  test('directionMode', async () => {
    const {locationSource} = await openSettings();
    await selectOption('Direction', 'Compass');
    act(() => locationSource.emitHeading(createHeading(270)));
    expect(getReadout('direction')).toHaveTextContent('270° W');
  });

  test('compass mode is disabled with a reason when there is no sensor', async () => {
    const services = createTestServices();
    services.locationSource.isCompassPresent = false;
    await openSettings({services});
    expect(screen.getByRole('radio', {name: 'Compass'})).toBeDisabled();
    expect(screen.getByText('This phone has no compass')).toBeOnTheScreen();
  });

  test('northUp', async () => {
    const {map} = await openSettings({fix: {courseDeg: 135}});
    await toggleSwitch('North up');
    expect(map.props.camera.bearing).toBe(0);
    expect(screen.getByTestId('position-marker')).toHaveStyle({
      transform: [{rotate: '135deg'}],
    });
  });

  test('autoZoom', async () => {
    const {map} = await openSettings({settings: {manualZoom: 10}});
    await toggleSwitch('Auto-zoom');
    expect(map.props.camera.zoom).toBe(10 - 1);
  });

  test('manualZoom', async () => {
    const {map} = await openSettings({settings: {autoZoom: false}});
    moveSlider('Zoom', 8);
    expect(map.props.camera.zoom).toBe(8 - 1);
  });

  test.each([
    ['zoomMin', 'Widest view', 16],
    ['zoomMax', 'Closest view', 14],
  ])('%s', async (_name, label, zoom) => {
    const {map} = await openSettings();
    await pressButton('Zoom range');
    moveSlider(label, zoom);
    expect(map.props.camera.zoom).toBe(zoom - 1);
  });

  test('zoomHysteresis', async () => {
    const {map, emitFixes} = await openSettings();
    const expectedZoom = map.props.camera.zoom;
    await toggleSwitch('Steady zoom');
    await emitFixes(10, {speedMs: 0});
    expect(map.props.camera.zoom).toBe(expectedZoom);
  });
});

describe('Window', () => {
  test('opacity applies while the slider moves', async () => {
    await openSettings();
    moveSlider('Opacity', 45);
    expect(screen.getByTestId('overlay-content')).toHaveStyle({opacity: 0.45});
  });

  test('cornerRadius', async () => {
    await openSettings();
    moveSlider('Corner radius', 4);
    expect(screen.getByTestId('overlay-window')).toHaveStyle({
      borderTopLeftRadius: 4,
    });
  });

  test('theme', async () => {
    await openSettings();
    await selectOption('Theme', 'Dark');
    expect(screen.getByTestId('overlay-window')).toHaveStyle({
      backgroundColor: COLORS.dark.background,
    });
  });

  test('theme auto follows the system', async () => {
    const {systemColorScheme} = await openSettings();
    act(() => systemColorScheme.emitValue('dark'));
    expect(screen.getByTestId('overlay-window')).toHaveStyle({
      backgroundColor: COLORS.dark.background,
    });
  });

  test('infoOnly', async () => {
    const {map} = await openSettings();
    await toggleSwitch('Info only');
    expect(map.props).toBeNull();
  });

  test('keepScreenOn', async () => {
    const {overlayHost} = await openSettings();
    await toggleSwitch('Keep screen on');
    expect(overlayHost.nativeState.keepScreenOn).toBe(true);
  });

  test('"Reset size and position"', async () => {
    const {overlayHost} = await openSettings({
      windowState: {x: 0, y: 500, width: 130, height: 130},
    });
    await pressButton('Reset size and position');
    expect(overlayHost.windowFrame).toEqual({
      x: 148,
      y: 44,
      width: 200,
      height: 240,
    });
  });
});

describe('Readouts', () => {
  test.each([
    ['showSpeed', 'Speed', 'speed'],
    ['showDirection', 'Direction', 'direction'],
    ['showAltitude', 'Altitude', 'altitude'],
    ['showCoords', 'Coordinates', 'coordinates'],
  ])('%s', async (_name, label, testId) => {
    await openSettings();
    await toggleSwitch(label);
    expect(getOverlay().queryByTestId(testId)).toBeNull();
  });

  test('showSpeedDecimal', async () => {
    await openSettings({settings: {speedUnit: 'kn'}, fix: {speedMs: 2.5}});
    await toggleSwitch('Speed in tenths');
    expect(getReadout('speed-value')).toHaveTextContent('4.9');
  });

  test('speedAlertThresholdMps is set in the current unit', async () => {
    await openSettings({settings: {speedUnit: 'mph'}, fix: {speedMs: 20}});
    await toggleSwitch('Speed alert');

    moveSlider('Alert above', 44);
    expect(getReadout('speed-value')).toHaveStyle({color: COLORS.light.error});

    await pressButton('Alert above: increase');
    expect(getReadout('speed-value')).toHaveStyle({color: COLORS.light.text});
  });

  test('changing the unit keeps the physical alert speed', async () => {
    await openSettings({settings: {speedAlertThresholdMps: 100 / 3.6}});
    await selectOption('Speed', 'mph');
    expect(screen.getByText('62 mph')).toBeOnTheScreen();
  });
});

describe('Taps', () => {
  test('singleTap', async () => {
    await openSettings();
    await selectOption('Single tap', 'Iconify');
    await tapOverlay();
    expect(screen.getByTestId('overlay-icon')).toBeOnTheScreen();
  });

  test('doubleTap', async () => {
    await openSettings();
    await selectOption('Double tap', 'Pause');
    await doubleTapOverlay();
    expect(getOverlay().getByText('Paused')).toBeOnTheScreen();
  });

  test('touchLock', async () => {
    await openSettings();
    await toggleSwitch('Touch lock');
    await tapOverlay();
    expect(getOverlay().getByText('Locked')).toBeOnTheScreen();
  });
});

describe('service', () => {
  test('notifPriority', async () => {
    const {overlayHost} = await openSettings();
    await selectOption('Priority', 'Min');
    expect(overlayHost.nativeState.notification.priority).toBe('min');
  });

  test('startOnBoot is stored for the boot receiver', async () => {
    const {storage} = await openSettings();
    await toggleSwitch('Start on boot');
    expect(JSON.parse(storage.getString('settings')).startOnBoot).toBe(true);
  });

  test('startOnBoot requests background location', async () => {
    const {permissions} = await openSettings({
      grants: {backgroundLocation: false},
    });
    await toggleSwitch('Start on boot');
    expect(permissions.dialog.permission).toBe('backgroundLocation');
  });
});
