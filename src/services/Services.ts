import type {ComponentType} from 'react';

import type {MapViewProps} from '@/map/MapViewProps';
import type {ColorScheme} from '@/models/ColorScheme';
import type {Configuration} from '@/models/Configuration';
import type {KeyValueStorage} from '@/models/KeyValueStorage';

import type {LicenseProvider} from './LicenseProvider';
import type {LocationSource} from './LocationSource';
import type {OverlayHost} from './OverlayHost';
import type {Permissions} from './Permissions';

export interface Observable<Value> {
  /** Calls `listener` with the current value and after each change. */
  subscribe(listener: (value: Value) => void): void;
}

export interface UrlLauncher {
  /** Opens the browser or the mail composer. Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface Clipboard {
  getString(): Promise<string>;
  setString(text: string): void;
}

export interface Vibrator {
  vibrate(durationMs: number): void;
}

interface DeviceInfo {
  appVersion: string;
  deviceModel: string;
  androidVersion: string;
}

/** Everything platform-specific. An entry point creates it and passes it in. */
export interface Services {
  configuration: Configuration;
  storage: KeyValueStorage;
  overlayHost: OverlayHost;
  locationSource: LocationSource;
  permissions: Permissions;
  isOnline: Observable<boolean>;
  systemColorScheme: Observable<ColorScheme>;
  licenseProvider: LicenseProvider;
  urlLauncher: UrlLauncher;
  clipboard: Clipboard;
  vibrator: Vibrator;
  deviceInfo: DeviceInfo;
  MapView: ComponentType<MapViewProps>;
}
