import {createSettings} from '../../test/builders';
import {deriveNativeState} from './nativeState';

const RUNNING = {
  mode: 'running',
  isPaused: false,
  isScreenOn: true,
  hasLocationAccess: true,
  isLocationEnabled: true,
  hasFreshFix: true,
  isCompassSelected: false,
  notificationSpeedMps: 20,
  settings: createSettings({keepScreenOn: true}),
};

test.each([
  [{}, true],
  [{mode: 'iconified'}, true],
  [{mode: 'iconified', isPaused: true}, false],
  [{mode: 'paused', isPaused: true}, false],
  [{mode: 'hidden'}, false],
  [{mode: 'stopped'}, false],
])('keepScreenOn with %j is %s', (overrides, expected) => {
  expect(deriveNativeState({...RUNNING, ...overrides}).keepScreenOn).toBe(
    expected,
  );
});

test.each([
  [{}, 'Running · 72 km/h'],
  [{settings: createSettings({speedUnit: 'kn'})}, 'Running · 39 kn'],
  [{mode: 'iconified'}, 'Iconified · 72 km/h'],
  [{mode: 'paused', isPaused: true}, 'Paused'],
  [{mode: 'hidden'}, 'Hidden'],
])('the notification title with %j is "%s"', (overrides, expected) => {
  expect(deriveNativeState({...RUNNING, ...overrides}).notification.title).toBe(
    expected,
  );
});
