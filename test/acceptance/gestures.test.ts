import {act, screen} from '@testing-library/react-native';

import {
  doubleTapOverlay,
  dragOverlay,
  dragResizeHandle,
  longPressOverlay,
  startTouch,
  tapOverlay,
  tapResizeHandle,
} from '../harness/gestures';
import {advanceTime, launchApp, launchOverlay} from '../harness/launchApp';
import {
  getHeading,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../harness/queries';
import {PREMIUM} from '../harness/startProcess';

describe('drag and resize', () => {
  test('a drag moves the window', async () => {
    const {overlayHost} = await launchOverlay();
    dragOverlay(-100, 200);
    expect(overlayHost.windowFrame).toEqual({
      x: 48,
      y: 244,
      width: 200,
      height: 240,
    });
  });

  test('a resize keeps the opposite edge fixed', async () => {
    const {overlayHost} = await launchOverlay();
    dragResizeHandle(-40, 60);
    expect(overlayHost.windowFrame).toEqual({
      x: 108,
      y: 44,
      width: 240,
      height: 300,
    });
  });

  test('a fix during a drag does not move the window back', async () => {
    const {overlayHost, emitFix} = await launchOverlay();
    startTouch().moveTouch(-100, 0);
    emitFix();
    expect(overlayHost.windowFrame.x).toBe(48);
  });

  test('the handle changes sides only when the drag ends', async () => {
    await launchOverlay();
    const {moveTouch, releaseTouch} = startTouch();

    moveTouch(-140, 0);
    expect(screen.getByTestId('resize-handle-left')).toBeOnTheScreen();

    releaseTouch();
    expect(screen.getByTestId('resize-handle-right')).toBeOnTheScreen();
  });

  test('the icon can be dragged', async () => {
    const {overlayHost} = await launchOverlay({
      windowState: {isIconified: true},
    });
    const {y} = overlayHost.windowFrame;
    dragOverlay(0, 300);
    expect(overlayHost.windowFrame.y).toBeCloseTo(y + 300);
  });
});

describe('taps', () => {
  test('a single tap waits for the double-tap timeout', async () => {
    await launchOverlay();
    startTouch().releaseTouch();
    await advanceTime(299);
    expect(screen.queryByText('Paused')).toBeNull();
  });

  test('a single tap applies at once when double tap is none', async () => {
    await launchOverlay({...PREMIUM, settings: {doubleTap: 'none'}});
    startTouch().releaseTouch();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('a double tap does not also run the single tap', async () => {
    const {overlayHost} = await launchOverlay();
    await doubleTapOverlay();
    expect(overlayHost.nativeState.isGpsEnabled).toBe(true);
  });

  test.each([
    [8, 'Paused'],
    [9, 'Searching GPS'],
  ])(
    'a touch that moves %i dp results in the badge "%s"',
    async (distance, expectedBadge) => {
      await launchOverlay();
      dragOverlay(distance, 0);
      await advanceTime(300);
      expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
    },
  );

  test('a touch on the handle that does not move is a tap', async () => {
    await launchOverlay();
    await tapResizeHandle();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('a tap on a paused icon restores without resuming', async () => {
    await launchOverlay({
      command: 'restore',
      windowState: {isIconified: true, isPaused: true},
    });
    await tapOverlay();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('long-press menu', () => {
  test('movement cancels the long press', async () => {
    await launchOverlay();
    startTouch().moveTouch(20, 0);
    await advanceTime(500);
    expect(screen.queryByTestId('overlay-menu')).toBeNull();
  });

  test('a small window grows to fit it', async () => {
    const {overlayHost} = await launchOverlay({
      windowState: {width: 120, height: 120},
    });
    await longPressOverlay();
    expect(overlayHost.windowFrame).toMatchObject({width: 200, height: 240});
  });

  test('a touch outside restores the previous frame', async () => {
    const {overlayHost} = await launchOverlay({windowState: {x: 300}});
    const expectedFrame = overlayHost.windowFrame;
    await longPressOverlay();
    act(() => overlayHost.emitOutsideTouch());
    expect(overlayHost.windowFrame).toEqual(expectedFrame);
  });

  test('it closes after 6 s without a touch', async () => {
    await launchOverlay();
    await longPressOverlay();

    await advanceTime(5999);
    expect(screen.getByTestId('overlay-menu')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.queryByTestId('overlay-menu')).toBeNull();
  });

  test('a choice closes it', async () => {
    await launchOverlay();
    await longPressOverlay();
    await selectOption('Map layer', 'Normal');
    expect(screen.queryByTestId('overlay-menu')).toBeNull();
  });

  test('a layer choice changes the map', async () => {
    const {map, emitFix} = await launchOverlay(PREMIUM);
    emitFix();
    await longPressOverlay();
    await selectOption('Map layer', 'Terrain');
    expect(map.props.mapStyle.sources).toHaveProperty('terrain');
  });

  test('a locked choice opens Premium in the app', async () => {
    const {overlayHost} = await launchApp();
    overlayHost.setActivityVisible(false);
    await longPressOverlay();
    await toggleSwitch('Traffic, Premium');
    expect(overlayHost.isActivityVisible).toBe(true);
    expect(getHeading('Premium')).toBeOnTheScreen();
  });

  test('"Open app" opens the Activity', async () => {
    const {overlayHost} = await launchOverlay();
    overlayHost.setActivityVisible(false);
    await longPressOverlay();
    await pressButton('Open app');
    expect(overlayHost.isActivityVisible).toBe(true);
  });

  test('"Hide" hides the overlay', async () => {
    await launchOverlay();
    await longPressOverlay();
    await pressButton('Hide');
    expect(screen.queryByTestId('overlay')).toBeNull();
  });

  test('it is closed when a hidden overlay is shown again', async () => {
    const {overlayHost} = await launchOverlay();
    await longPressOverlay();
    await pressButton('Hide');
    act(() => overlayHost.emitCommand('show'));
    expect(screen.queryByTestId('overlay-menu')).toBeNull();
  });
});
