import {install as installFakeTimers} from '@sinonjs/fake-timers';

import {isMapLiveAtom, mapCameraAtom, zoomAtom} from '@/atoms/map';
import {overlayStatusAtom, readoutsAtom} from '@/atoms/readouts';
import {OVERLAY_STATUS_LABELS} from '@/domain/overlayStatus';
import type {LocationFix} from '@/models/Location';
import type {Settings} from '@/models/Settings';
import {STORAGE_KEYS} from '@/models/storageKeys';
import {createRuntime} from '@/services/createRuntime';

import {createTestServices} from '../../test/createTestServices';
import {DEV_ENTITLEMENT} from '../FakeLicenseProvider';

const SILENCE_INTERVAL_MS = 1000;

/** A readout that is switched off is `null`. Counts are cumulative from the first fix. */
export interface ReplayLine {
  fixIndex: number | null;
  time: number;
  speed: string | null;
  direction: string | null;
  altitude: string | null;
  coordinates: string | null;
  zoom: number;
  badge: string | null;
  notificationCount: number;
  cameraUpdateCount: number;
  storageWriteCount: number;
}

/** Calls `onLine` after each fix, and after each second without one. */
export function replayTrack(
  fixes: Iterable<LocationFix>,
  settings: Settings,
  onLine: (line: ReplayLine) => void,
): void {
  const clock = installFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  try {
    const {emitFix, createLine} = startOverlay(settings);
    let time: number | null = null;
    let fixIndex = 0;
    for (const fix of fixes) {
      time ??= fix.time;
      while (fix.time - time > SILENCE_INTERVAL_MS) {
        time += SILENCE_INTERVAL_MS;
        clock.tick(SILENCE_INTERVAL_MS);
        onLine(createLine(null, time));
      }
      // A fix with an earlier time arrives at once; the clock never runs backwards.
      clock.tick(Math.max(0, fix.time - time));
      time = Math.max(time, fix.time);
      emitFix(fix);
      onLine(createLine(fixIndex, fix.time));
      fixIndex += 1;
    }
  } finally {
    clock.uninstall();
  }
}

interface ReplayOverlay {
  emitFix(fix: LocationFix): void;
  createLine(fixIndex: number | null, time: number): ReplayLine;
}

function startOverlay(settings: Settings): ReplayOverlay {
  const services = createTestServices();
  const {storage, overlayHost, locationSource} = services;
  storage.seedRecord(STORAGE_KEYS.entitlement, DEV_ENTITLEMENT);
  storage.seedRecord(STORAGE_KEYS.settings, settings);
  const {store, overlayController} = createRuntime(services);
  overlayController.dispatchCommand('start');

  overlayHost.notificationCount = 0;
  storage.writeCount = 0;
  let cameraUpdateCount = 0;
  store.sub(mapCameraAtom, () => {
    cameraUpdateCount += store.get(isMapLiveAtom) ? 1 : 0;
  });

  return {
    emitFix: fix => locationSource.emitFix(fix),
    createLine(fixIndex, time) {
      const {speed, direction, altitude, coordinates} = store.get(readoutsAtom);
      const status = store.get(overlayStatusAtom);
      return {
        fixIndex,
        time,
        speed: speed?.text ?? null,
        direction: direction?.text ?? null,
        altitude: altitude?.text ?? null,
        coordinates: coordinates?.text ?? null,
        zoom: store.get(zoomAtom),
        badge: status && OVERLAY_STATUS_LABELS[status],
        notificationCount: overlayHost.notificationCount,
        cameraUpdateCount,
        storageWriteCount: storage.writeCount,
      };
    },
  };
}
