import {parseConfiguration} from '@/domain/configuration';
import type {ColorScheme} from '@/models/ColorScheme';
import type {Services} from '@/services/Services';

import {DEV_ENVIRONMENT} from '../dev/devEnvironment';
import {FakeLicenseProvider} from '../dev/FakeLicenseProvider';
import type {FakeMap} from './fakes/createFakeMap';
import {createFakeMap} from './fakes/createFakeMap';
import {FakeClipboard} from './fakes/FakeClipboard';
import {FakeLocationSource} from './fakes/FakeLocationSource';
import {FakeObservable} from './fakes/FakeObservable';
import {FakeOverlayHost} from './fakes/FakeOverlayHost';
import {FakePermissions} from './fakes/FakePermissions';
import {FakeStorage} from './fakes/FakeStorage';
import {FakeUrlLauncher} from './fakes/FakeUrlLauncher';
import {FakeVibrator} from './fakes/FakeVibrator';

export interface TestServices extends Services {
  storage: FakeStorage;
  overlayHost: FakeOverlayHost;
  locationSource: FakeLocationSource;
  permissions: FakePermissions;
  isOnline: FakeObservable<boolean>;
  systemColorScheme: FakeObservable<ColorScheme>;
  licenseProvider: FakeLicenseProvider;
  urlLauncher: FakeUrlLauncher;
  clipboard: FakeClipboard;
  vibrator: FakeVibrator;
  map: FakeMap;
}

/** A portrait phone with empty storage and every permission granted. */
export function createTestServices(): TestServices {
  const permissions = new FakePermissions();
  const map = createFakeMap();
  return {
    configuration: parseConfiguration(DEV_ENVIRONMENT),
    storage: new FakeStorage(),
    overlayHost: new FakeOverlayHost(),
    locationSource: new FakeLocationSource(permissions),
    permissions,
    isOnline: new FakeObservable(true),
    systemColorScheme: new FakeObservable<ColorScheme>('light'),
    licenseProvider: new FakeLicenseProvider(),
    urlLauncher: new FakeUrlLauncher(),
    clipboard: new FakeClipboard(),
    vibrator: new FakeVibrator(),
    deviceInfo: {
      appVersion: '1.0.0',
      deviceModel: 'Pixel 9',
      androidVersion: '16',
    },
    MapView: map.MapView,
    map,
  };
}
