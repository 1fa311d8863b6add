import {screen} from '@testing-library/react-native';

import {launchApp, launchOverlay} from '../harness/launchApp';
import {getHeading, pressButton} from '../harness/queries';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a screen that throws offers a way back to Home', async () => {
  const {services} = await launchApp();
  services.deviceInfo = null;
  await pressButton('Settings');

  await pressButton('Back to Porthole');

  expect(getHeading('Your map is on screen')).toBeOnTheScreen();
});

test('an overlay that throws reloads on a tap', async () => {
  const {services, configuration, emitFix} = await launchOverlay();
  services.configuration = null;
  emitFix();

  services.configuration = configuration;
  await pressButton('Map stopped. Tap to reload');

  expect(screen.getByTestId('overlay-window')).toBeOnTheScreen();
});
