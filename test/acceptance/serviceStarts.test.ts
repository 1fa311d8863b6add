import {overlayModeAtom} from '@/atoms/overlay';
import {createRuntime} from '@/services/createRuntime';

import {createTestServices} from '../createTestServices';
import {startProcess} from '../harness/startProcess';

const KILLED_WHILE_RUNNING = {serviceState: {status: 'running'}};

function getMode({runtime}) {
  return runtime.store.get(overlayModeAtom);
}

/** Kotlin allows a sticky restart or an update start only when this is `running`. */
function getStoredStatus({storage}) {
  return JSON.parse(storage.getString('serviceState')).status;
}

describe('a start before JavaScript has loaded', () => {
  test.each([
    ['the first widget tap after a kill', 'toggle', {}, 'running'],
    ['a widget tap', 'toggle', {isHidden: true}, 'running'],
    ['boot', 'start', {isHidden: true, isPaused: true}, 'running'],
    ['a sticky restart or update', 'restore', {}, 'running'],
    ['a sticky restart or update', 'restore', {isPaused: true}, 'paused'],
    ['a sticky restart or update', 'restore', {isHidden: true}, 'hidden'],
    ['a sticky restart or update', 'restore', {isIconified: true}, 'iconified'],
    ['a notification action', 'pause', {}, 'paused'],
  ])(
    '%s (%s) with stored %j results in %s',
    (_origin, command, windowState, expectedMode) => {
      const app = startProcess({...KILLED_WHILE_RUNNING, command, windowState});
      expect(getMode(app)).toBe(expectedMode);
    },
  );

  test('restores the position and size', () => {
    const frame = {x: 20, y: 300, width: 150, height: 180};
    const {overlayHost} = startProcess({
      command: 'restore',
      windowState: frame,
    });
    expect(overlayHost.windowFrame).toEqual(frame);
  });

  test('applies each queued command once, in order', () => {
    const services = createTestServices();
    services.overlayHost.emitCommand('toggle');
    services.overlayHost.emitCommand('toggle');
    expect(getMode({runtime: createRuntime(services)})).toBe('hidden');
  });
});

describe('a stored "running" status', () => {
  test('does not start the service', () => {
    const {overlayHost} = startProcess({
      ...KILLED_WHILE_RUNNING,
      command: null,
    });
    expect(overlayHost.isServiceRunning()).toBe(false);
  });

  test('is corrected when Android reports no service', () => {
    expect(
      getStoredStatus(startProcess({...KILLED_WHILE_RUNNING, command: null})),
    ).toBe('stopped');
  });
});

describe('a stop', () => {
  test.each(['user', 'startRefused', 'overlayPermissionLost'])(
    'with reason %s is stored, so that no restart undoes it',
    reason => {
      const app = startProcess();
      app.overlayHost.emitServiceStopped(reason);
      expect(getStoredStatus(app)).toBe('stopped');
    },
  );

  test('before JavaScript has loaded is stored', () => {
    const services = createTestServices();
    services.overlayHost.emitCommand('start');
    services.overlayHost.emitServiceStopped('user');
    createRuntime(services);
    expect(getStoredStatus(services)).toBe('stopped');
  });

  test('is not undone by returning to the app', () => {
    const {overlayHost, permissions} = startProcess();
    overlayHost.pressNotificationAction('Stop');
    permissions.resumeActivity();
    expect(overlayHost.isServiceRunning()).toBe(false);
  });

  test('is not undone by a grant that the app did not request', () => {
    const {overlayHost, permissions} = startProcess({
      grants: {overlay: false},
      serviceState: {stopReason: 'user'},
      command: null,
    });
    permissions.setGrants({overlay: true});
    permissions.resumeActivity();
    expect(overlayHost.isServiceRunning()).toBe(false);
  });
});

// These tests never advance the fake timers.
describe('with JavaScript timers frozen', () => {
  test.each([
    [
      ['Hide'],
      {
        isWindowVisible: false,
        widgetState: 'hidden',
        notification: {title: 'Hidden'},
      },
    ],
    [
      ['Hide', 'Show'],
      {
        isWindowVisible: true,
        widgetState: 'shown',
        notification: {title: 'Running'},
      },
    ],
    [['Pause'], {isGpsEnabled: false, notification: {title: 'Paused'}}],
    [
      ['Pause', 'Resume'],
      {isGpsEnabled: true, notification: {title: 'Running'}},
    ],
    [
      ['Stop'],
      {isWindowVisible: false, isGpsEnabled: false, widgetState: 'stopped'},
    ],
  ])('the notification actions %j apply at once', (labels, expectedState) => {
    const {overlayHost} = startProcess();
    labels.forEach(label => overlayHost.pressNotificationAction(label));
    expect(overlayHost.nativeState).toMatchObject(expectedState);
  });

  test('a command is stored before the process can die', () => {
    const {services, overlayHost} = startProcess();
    overlayHost.pressNotificationAction('Hide');
    expect(getMode(startProcess({services, command: 'restore'}))).toBe(
      'hidden',
    );
  });
});
