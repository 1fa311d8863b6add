import type {TestServices} from '../../test/createTestServices';
import {createTestServices} from '../../test/createTestServices';
import {createGrants} from '../../test/fakes/FakePermissions';
import BrowserMapView from './BrowserMapView';

const SNAPSHOT_KEY = 'previewSnapshot';

/**
 * The test fakes, with a real map. A reload acts as a process death and a
 * sticky restart; a new tab acts as a fresh install.
 */
export function createPreviewServices(): TestServices {
  const services = {...createTestServices(), MapView: BrowserMapView};
  const {storage, permissions, overlayHost, licenseProvider} = services;
  const {
    records = [],
    grants = createGrants(false),
    isServiceRunning = false,
    licenseProvider: licenseProviderState,
  } = JSON.parse(sessionStorage.getItem(SNAPSHOT_KEY) ?? '{}');

  for (const [key, value] of records) {
    storage.set(key, value);
  }
  permissions.setGrants(grants);
  Object.assign(licenseProvider, licenseProviderState);
  if (isServiceRunning) {
    overlayHost.emitCommand('restore');
  }

  window.onpagehide = () =>
    sessionStorage.setItem(
      SNAPSHOT_KEY,
      JSON.stringify({
        records: [...storage.values],
        grants: permissions.getGrants(),
        isServiceRunning: overlayHost.isServiceRunning(),
        licenseProvider,
      }),
    );
  return services;
}

export function reinstallApp(): void {
  window.onpagehide = null;
  sessionStorage.removeItem(SNAPSHOT_KEY);
  window.location.reload();
}
