import {AppRegistry, NativeModules, PermissionsAndroid} from 'react-native';

import {createFix} from './builders';
import {PORTRAIT_DISPLAY} from './fakes/FakeOverlayHost';
import {createGrants} from './fakes/FakePermissions';

// Only the native side is replaced: the libraries below and the three Kotlin modules.
jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({addEventListener() {}}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({getString() {}, set() {}}),
}));

/** A module in which each member that `members` lacks is a mock function. */
function createNativeModule(members) {
  return new Proxy(members, {
    get: (target, name) => (target[name] ??= jest.fn()),
  });
}

function emitNativeEvent(eventEmitter, payload) {
  const [listener] = eventEmitter.mock.lastCall;
  listener(payload);
}

const OverlayHost = createNativeModule({
  isServiceRunning: () => false,
  isScreenOn: () => true,
  getDisplayMetrics: () => PORTRAIT_DISPLAY,
});
const LocationSource = createNativeModule({
  hasCompass: () => true,
  getAvailability: () => ({hasLocationAccess: true, isLocationEnabled: true}),
});
const AppPermissions = createNativeModule({
  getGrants: () => createGrants(true),
});

function getNativeState() {
  return OverlayHost.applyNativeState.mock.lastCall[0];
}

beforeAll(() => {
  jest.useFakeTimers();
  Object.assign(NativeModules, {OverlayHost, LocationSource, AppPermissions});
  require('../index');
});

beforeEach(() =>
  emitNativeEvent(OverlayHost.onCommand, {
    command: 'toggle',
    wasServiceRunning: false,
  }),
);

test('registers both React roots', () => {
  expect(AppRegistry.getAppKeys()).toEqual(
    expect.arrayContaining(['App', 'Overlay']),
  );
});

test.each(['OverlayHost', 'LocationSource', 'AppPermissions'])(
  'reports to %s that its listeners are ready',
  moduleName => {
    expect(
      NativeModules[moduleName].notifyListenersReady,
    ).toHaveBeenCalledTimes(1);
  },
);

test('a fix from Kotlin reaches the notification with no React root mounted', () => {
  emitNativeEvent(LocationSource.onFix, createFix());
  expect(getNativeState().notification.title).toBe('Running · 72 km/h');
});

test('a stop from Kotlin switches GPS off', () => {
  emitNativeEvent(OverlayHost.onServiceStopped, {reason: 'user'});
  expect(getNativeState().isGpsEnabled).toBe(false);
});

test('display metrics from Kotlin result in a window frame', () => {
  emitNativeEvent(OverlayHost.onDisplayMetricsChanged, {
    ...PORTRAIT_DISPLAY,
    width: 400,
  });
  expect(OverlayHost.setWindowFrame).toHaveBeenLastCalledWith(
    188,
    44,
    200,
    240,
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
])(
  'with coarse location granted, fine location %s is the result %s',
  async (fineStatus, expectedResult) => {
    const {permissions} = require('@/native-modules/permissions');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
      'android.permission.ACCESS_FINE_LOCATION': fineStatus,
    });
    expect(await permissions.requestRuntimePermission('preciseLocation')).toBe(
      expectedResult,
    );
  },
);
