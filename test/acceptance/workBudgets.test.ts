import {act} from '@testing-library/react-native';

import {COMPASS_MODE, IDLE_STATES} from '../harness/budgetScenarios';
import {dragOverlay, dragResizeHandle, startTouch} from '../harness/gestures';
import {launchApp} from '../harness/launchApp';
import {
  measureWork,
  measureWorkPerFix,
  playTrack,
} from '../harness/measureWork';
import {pressButton} from '../harness/queries';
import {
  generateCompassWalk,
  generateDrive,
  generateParking,
  generateRest,
} from '../harness/tracks';

test.each([
  ['a drive', 'notifications', 0.35, generateDrive, {}],
  ['a drive', 'overlayCommits', 1, generateDrive, {}],
  ['a drive', 'storageWrites', 1 / 30, generateDrive, {}],
  ['parking', 'notifications', 0.05, generateParking, {}],
  ['parking', 'cameraUpdates', 0.1, generateParking, {}],
  ['a compass walk', 'overlayCommits', 5, generateCompassWalk, COMPASS_MODE],
  ['rest', 'overlayCommits', 0, generateRest, COMPASS_MODE],
])(
  'during %s, %s per fix are at most %d',
  async (_track, countName, budget, generateTrack, records) => {
    const app = await launchApp(records);
    expect(
      measureWorkPerFix(app, generateTrack(), 600)[countName],
    ).toBeLessThanOrEqual(budget);
  },
);

test.each(['Settings', 'Premium', 'Contact'])(
  'fixes cause no commit in Home or %s',
  async screenName => {
    const app = await launchApp();
    await pressButton(screenName);
    expect(measureWorkPerFix(app, generateDrive(), 120).appCommits).toBe(0);
  },
);

test.each([
  ['an icon', {windowState: {isIconified: true}}],
  [
    'info-only without coordinates',
    {settings: {infoOnly: true, showCoords: false}},
  ],
])('a new position causes no commit in %s', async (_name, records) => {
  const app = await launchApp(records);
  await app.emitFixes(0);
  expect(measureWork(app, () => app.emitFix({lat: 51.2})).overlayCommits).toBe(
    0,
  );
});

test('a drag causes no commit while it moves', async () => {
  const app = await launchApp();
  expect(
    measureWork(app, () => startTouch().moveTouch(-140, 300)),
  ).toMatchObject({overlayCommits: 0, appCommits: 0});
});

test.each([
  ['drag', dragOverlay],
  ['resize', dragResizeHandle],
])('a %s writes to storage once', async (_name, performGesture) => {
  const app = await launchApp();
  expect(measureWork(app, () => performGesture(-60, 60)).storageWrites).toBe(1);
});

describe.each(IDLE_STATES)('in the state "%s"', (_state, enterState) => {
  async function launchIdleApp() {
    const app = await launchApp({...COMPASS_MODE, hasActivity: false});
    playTrack(app, generateCompassWalk(), 3);
    act(() => enterState(app.overlayHost));
    return app;
  }

  test('the sensors are off', async () => {
    const {overlayHost} = await launchIdleApp();
    expect(overlayHost.nativeState).toMatchObject({
      isGpsEnabled: false,
      isCompassEnabled: false,
    });
  });

  test('no timer is pending', async () => {
    await launchIdleApp();
    jest.runAllTicks();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('late sensor events cause no work', async () => {
    const app = await launchIdleApp();
    expect(
      measureWork(app, () => playTrack(app, generateCompassWalk(), 10)),
    ).toEqual({
      notifications: 0,
      cameraUpdates: 0,
      storageWrites: 0,
      overlayCommits: 0,
      appCommits: 0,
    });
  });
});
