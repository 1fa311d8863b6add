import {act, screen} from '@testing-library/react-native';

import {COLORS} from '@/constant/color';

import {createHeading} from '../builders';
import {createTestServices} from '../createTestServices';
import {tapOverlay} from '../harness/gestures';
import {advanceTime, launchOverlay} from '../harness/launchApp';
import {getReadout} from '../harness/queries';

const DIMMED_STYLE = {color: COLORS.light.textSecondary};

describe('fixes', () => {
  test.each(['speed-value', 'direction', 'altitude', 'coordinates'])(
    '%s shows "--" before the first fix',
    async name => {
      await launchOverlay();
      expect(getReadout(name)).toHaveTextContent('--');
    },
  );

  test('a fix is stale 5 s after it arrived', async () => {
    const {emitFix} = await launchOverlay();
    emitFix();

    await advanceTime(4999);
    expect(getReadout('speed-value')).toHaveTextContent('72');

    await advanceTime(1);
    expect(getReadout('speed-value')).toHaveTextContent('--');
    expect(screen.getByText('Searching GPS')).toBeOnTheScreen();
  });

  test('an ignored fix does not extend the stale timeout', async () => {
    const {emitFix} = await launchOverlay();
    emitFix();
    await advanceTime(4000);
    emitFix({lat: NaN});
    await advanceTime(1000);
    expect(screen.getByText('Searching GPS')).toBeOnTheScreen();
  });

  test('a held speed expires between fixes', async () => {
    const {emitFix} = await launchOverlay();
    emitFix();
    await advanceTime(4000);
    emitFix({speedMs: null, accuracyM: 100});
    await advanceTime(1000);
    expect(getReadout('speed-value')).toHaveTextContent('--');
  });

  test('a pause keeps the last speed, dimmed', async () => {
    const {emitFix} = await launchOverlay();
    emitFix();
    await tapOverlay();
    await advanceTime(60_000);
    expect(getReadout('speed-value')).toHaveTextContent('72');
    expect(getReadout('speed-value')).toHaveStyle(DIMMED_STYLE);
  });

  test('a fix that arrives after a pause is ignored', async () => {
    const {emitFix} = await launchOverlay();
    await tapOverlay();
    emitFix();
    expect(getReadout('speed-value')).toHaveTextContent('--');
  });

  test('no speed is derived across a pause', async () => {
    const {emitFix} = await launchOverlay();
    emitFix({lat: 51, speedMs: null});
    await tapOverlay();
    await tapOverlay();
    emitFix({lat: 51.0001, speedMs: null});
    expect(getReadout('speed-value')).toHaveTextContent('--');
  });

  test('the map is unmounted while iconified', async () => {
    const {map, emitFix} = await launchOverlay({
      windowState: {isIconified: true},
    });
    emitFix();
    expect(map.mountCount).toBe(0);
  });
});

describe('direction', () => {
  test('the map turns to the course and the north indicator against it', async () => {
    const {map, emitFix} = await launchOverlay();
    emitFix({courseDeg: 135});
    expect(map.props.camera.bearing).toBe(135);
    expect(screen.getByTestId('north-indicator')).toHaveStyle({
      transform: [{rotate: '-135deg'}],
    });
  });

  test('the course of the previous process is held, dimmed', async () => {
    const {services, emitFixes} = await launchOverlay();
    await emitFixes(60, {courseDeg: 200});

    const {emitFix} = await launchOverlay({services});
    emitFix({speedMs: 0});

    expect(getReadout('direction')).toHaveTextContent('200° S');
    expect(getReadout('direction')).toHaveStyle(DIMMED_STYLE);
  });

  test('compass mode uses the course on a device without a compass', async () => {
    const services = createTestServices();
    services.locationSource.isCompassPresent = false;
    const {emitFix} = await launchOverlay({
      services,
      settings: {directionMode: 'compass'},
    });
    emitFix();
    expect(getReadout('direction')).toHaveTextContent('42° NE');
  });

  test.each([
    ['compass mode', {settings: {directionMode: 'compass'}}, 20, true],
    ['movement mode', {}, 0, false],
    ['auto mode, moving', {settings: {directionMode: 'auto'}}, 0.5, false],
    ['auto mode, stationary', {settings: {directionMode: 'auto'}}, 0.4, true],
    [
      'an icon',
      {settings: {directionMode: 'compass'}, windowState: {isIconified: true}},
      0,
      false,
    ],
    [
      'info-only without direction',
      {
        settings: {
          directionMode: 'compass',
          infoOnly: true,
          showDirection: false,
        },
      },
      0,
      false,
    ],
  ])(
    'the compass runs only for a displayed direction: %s',
    async (_name, records, speedMs, expected) => {
      const {overlayHost, emitFix} = await launchOverlay(records);
      emitFix({speedMs});
      expect(overlayHost.nativeState.isCompassEnabled).toBe(expected);
    },
  );

  test('the compass readout converges to a constant heading', async () => {
    const {locationSource, emitFix} = await launchOverlay({
      settings: {directionMode: 'compass'},
    });
    emitFix();
    for (const degrees of [135, ...Array(48).fill(270)]) {
      act(() => locationSource.emitHeading(createHeading(degrees)));
      await advanceTime(62);
    }
    expect(getReadout('direction')).toHaveTextContent('270° W');
  });

  test('auto mode ignores the compass at speed and at a red light', async () => {
    const {locationSource, emitFixes} = await launchOverlay({
      settings: {directionMode: 'auto'},
    });

    await emitFixes(1, {speedMs: 20, courseDeg: 10});
    act(() => locationSource.emitHeading(createHeading(190)));
    expect(getReadout('direction')).toHaveTextContent('10° N');

    await emitFixes(60, {speedMs: 0, courseDeg: null});
    act(() => locationSource.emitHeading(createHeading(190)));
    expect(getReadout('direction')).toHaveTextContent('10° N');
  });
});

describe('speed alert', () => {
  const settings = {speedAlertThresholdMps: 25};

  test.each([false, true])(
    'the speed is red above the threshold (iconified: %s)',
    async isIconified => {
      const {emitFix} = await launchOverlay({
        settings,
        windowState: {isIconified},
      });
      emitFix({speedMs: 26});
      expect(getReadout('speed-value')).toHaveStyle({
        color: COLORS.light.error,
      });
    },
  );

  test('the phone vibrates once while the speed stays above the threshold', async () => {
    const {vibrator, emitFixes} = await launchOverlay({settings});
    await emitFixes(30, {speedMs: 26});
    expect(vibrator.vibrationCount).toBe(1);
  });
});
