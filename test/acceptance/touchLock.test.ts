import {screen} from '@testing-library/react-native';

import {
  doubleTapOverlay,
  dragOverlay,
  dragResizeHandle,
  longPressOverlay,
  tapOverlay,
} from '../harness/gestures';
import {advanceTime, launchApp, launchOverlay} from '../harness/launchApp';
import {getOverlay, pressButton} from '../harness/queries';

const LOCKED = {settings: {touchLock: true}};

test.each([
  ['tap', tapOverlay],
  ['double tap', doubleTapOverlay],
  ['drag', () => dragOverlay(-50, 50)],
  ['resize', () => dragResizeHandle(-50, 50)],
  ['long press', longPressOverlay],
])('a %s changes nothing', async (_name, performGesture) => {
  const {overlayHost} = await launchOverlay(LOCKED);
  const {windowFrame, nativeState} = overlayHost;
  await performGesture();
  expect(overlayHost).toMatchObject({windowFrame, nativeState});
});

test('a touch shows the lock hint briefly', async () => {
  await launchOverlay(LOCKED);

  await tapOverlay();
  expect(screen.getByText('Hold to unlock')).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.queryByText('Hold to unlock')).toBeNull();
});

test('the menu enables the lock', async () => {
  await launchOverlay();
  await longPressOverlay();
  await pressButton('Lock');
  await tapOverlay();
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test.each([
  [1499, 'Locked'],
  [1500, 'Paused'],
])('after a hold of %i ms a tap shows "%s"', async (holdMs, expectedText) => {
  await launchOverlay(LOCKED);
  await longPressOverlay(holdMs);
  await tapOverlay();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Home unlocks', async () => {
  await launchApp(LOCKED);
  await pressButton('Unlock map');
  await tapOverlay();
  expect(getOverlay().getByText('Paused')).toBeOnTheScreen();
});
