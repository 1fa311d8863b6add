import {fireEvent, screen} from '@testing-library/react-native';

import {longPressOverlay} from '../harness/gestures';
import {launchApp, launchOverlay} from '../harness/launchApp';
import {FRESH_INSTALL} from '../harness/permissionPrompts';
import {getReadout, pressButton} from '../harness/queries';
import {PREMIUM} from '../harness/startProcess';

function performAction(label) {
  const view = screen.getByTestId('gesture-view');
  const {name} = view.props.accessibilityActions.find(
    action => action.label === label,
  );
  fireEvent(view, 'accessibilityAction', {nativeEvent: {actionName: name}});
}

test('the overlay has one spoken summary', async () => {
  const {emitFix} = await launchOverlay();
  emitFix();
  expect(screen.getByTestId('gesture-view')).toHaveAccessibleName(
    '72 kilometres per hour, north-east',
  );
});

test('the spoken summary is the status when there is no fix', async () => {
  await launchOverlay();
  expect(screen.getByTestId('gesture-view')).toHaveAccessibleName(
    'Searching GPS',
  );
});

test.each([
  [['Pause'], 'Paused'],
  [['Pause', 'Resume'], 'Running'],
  [['Shrink'], 'Iconified'],
  [['Shrink', 'Restore'], 'Running'],
  [['Hide'], 'Hidden'],
])('the actions %j result in %s', async (labels, expectedTitle) => {
  const {overlayHost} = await launchOverlay();
  labels.forEach(performAction);
  expect(overlayHost.nativeState.notification.title).toBe(expectedTitle);
});

test('the Menu action opens the menu', async () => {
  await launchOverlay();
  performAction('Menu');
  expect(screen.getByTestId('overlay-menu')).toBeOnTheScreen();
});

test('the Unlock action releases the touch lock', async () => {
  await launchOverlay({settings: {touchLock: true}});
  performAction('Unlock');
  await longPressOverlay();
  expect(screen.getByTestId('overlay-menu')).toBeOnTheScreen();
});

test.each([false, true])(
  'the speed ignores the system font scale (iconified: %s)',
  async isIconified => {
    await launchOverlay({windowState: {isIconified}});
    expect(getReadout('speed-value')).toHaveProp('allowFontScaling', false);
  },
);

test.each([
  ['Setup', FRESH_INSTALL, () => {}],
  ['Home', {grants: {notifications: false}}, () => {}],
  [
    'Settings',
    {...PREMIUM, settings: {speedAlertThresholdMps: 20}},
    () => pressButton('Settings'),
  ],
  ['Premium', {}, () => pressButton('Premium')],
  ['Contact', {}, () => pressButton('Contact')],
  ['the menu', {hasActivity: false}, () => longPressOverlay()],
])(
  'each control of %s has a role and a label',
  async (_name, options, openScreen) => {
    await launchApp(options);
    await openScreen();
    const controls = screen.root.findAll(
      node => node.type === 'View' && node.props.onClick,
    );
    expect(controls).not.toHaveLength(0);
    for (const {props} of controls) {
      expect([props.role, props.accessibilityLabel]).toEqual([
        expect.any(String),
        expect.any(String),
      ]);
    }
  },
);
