import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {Appearance, Linking, Vibration} from 'react-native';
import Config from 'react-native-config';
import {getModel, getSystemVersion, getVersion} from 'react-native-device-info';
import {createMMKV} from 'react-native-mmkv';

import type {Environment} from '@/domain/configuration';
import {parseConfiguration} from '@/domain/configuration';
import type {ColorScheme} from '@/models/ColorScheme';
import {STORAGE_ID} from '@/models/storageKeys';
import type {Services} from '@/services/Services';
import {SignedKeyLicenseProvider} from '@/services/SignedKeyLicenseProvider';

import {locationSource} from './locationSource';
import MapLibreMapView from './MapLibreMapView';
import {overlayHost} from './overlayHost';
import {permissions} from './permissions';

function getSystemColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export function createAndroidServices(
  environment: Environment = Config,
): Services {
  const configuration = parseConfiguration(environment);
  return {
    configuration,
    storage: createMMKV({id: STORAGE_ID}),
    overlayHost,
    locationSource,
    permissions,
    systemColorScheme: {
      subscribe(listener) {
        listener(getSystemColorScheme());
        Appearance.addChangeListener(() => listener(getSystemColorScheme()));
      },
    },
    isOnline: {
      subscribe(listener) {
        // `isInternetReachable` is `null` while unknown, which counts as online.
        NetInfo.addEventListener(state =>
          listener(state.isInternetReachable !== false),
        );
      },
    },
    licenseProvider: new SignedKeyLicenseProvider(configuration),
    urlLauncher: {openUrl: url => Linking.openURL(url)},
    clipboard: Clipboard,
    vibrator: Vibration,
    deviceInfo: {
      appVersion: getVersion(),
      deviceModel: getModel(),
      androidVersion: getSystemVersion(),
    },
    MapView: MapLibreMapView,
  };
}
