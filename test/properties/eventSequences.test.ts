import fc from 'fast-check';

import {isPremiumAtom} from '@/atoms/entitlement';
import {overlayModeAtom, windowStateAtom} from '@/atoms/overlay';
import {settingsAtom} from '@/atoms/settings';
import {createRuntime} from '@/services/createRuntime';

import {createTestServices} from '../createTestServices';
import {startProcess} from '../harness/startProcess';
import {anyEvent, applyEvent} from './events';

/** Runs `assertInvariant` after each event of many generated sequences. */
function checkInvariant(assertInvariant) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(anyEvent, {maxLength: 40, size: 'max'}),
      async events => {
        const app = startProcess();
        for (const event of events) {
          await applyEvent(app, event);
          assertInvariant({...app, store: app.runtime.store});
        }
      },
    ),
    {seed: 20270109, numRuns: 100},
  );
}

function getOverlapLength(start, length, areaStart, areaEnd) {
  return Math.round(
    Math.min(start + length, areaEnd) - Math.max(start, areaStart),
  );
}

test('48 dp of the window stay in the usable area', () =>
  checkInvariant(({overlayHost}) => {
    const {x, y, width, height} = overlayHost.windowFrame;
    const display = overlayHost.getDisplayMetrics();
    expect(
      getOverlapLength(
        x,
        width,
        display.insetLeft,
        display.width - display.insetRight,
      ),
    ).toBeGreaterThanOrEqual(48);
    expect(
      getOverlapLength(
        y,
        height,
        display.insetTop,
        display.height - display.insetBottom,
      ),
    ).toBeGreaterThanOrEqual(48);
  }));

test('the window stays within its size limits', () =>
  checkInvariant(({overlayHost, store}) => {
    const {width, height} = overlayHost.windowFrame;
    const display = overlayHost.getDisplayMetrics();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(
      store.get(windowStateAtom).isIconified ? 48 : 120,
    );
    expect(width).toBeLessThanOrEqual(Math.round(display.width * 0.9));
    expect(height).toBeLessThanOrEqual(Math.round(display.height * 0.7));
  }));

test('GPS is on exactly when the service runs, shown and unpaused, with the screen on and location permitted', () =>
  checkInvariant(({overlayHost, permissions, store}) => {
    const {isHidden, isPaused} = store.get(windowStateAtom);
    expect(overlayHost.nativeState.isGpsEnabled).toBe(
      overlayHost.isServiceRunning() &&
        !isHidden &&
        !isPaused &&
        overlayHost.isScreenOn() &&
        permissions.getGrants().preciseLocation,
    );
  }));

test('the notification and the widget agree with the mode on Home', () =>
  checkInvariant(({overlayHost, store}) => {
    const {notification, widgetState} = overlayHost.nativeState;
    const expectedByMode = {
      running: ['Running', 'shown'],
      paused: ['Paused', 'shown'],
      iconified: ['Iconified', 'shown'],
      hidden: ['Hidden', 'hidden'],
      stopped: [null, 'stopped'],
    };
    const title = overlayHost.isServiceRunning() ? notification.title : null;
    expect([title, widgetState]).toEqual(
      expectedByMode[store.get(overlayModeAtom)],
    );
  }));

test('no locked value is in effect on the free tier', () =>
  checkInvariant(({store}) => {
    const settings = store.get(settingsAtom);
    if (!store.get(isPremiumAtom)) {
      expect(settings).toMatchObject({
        baseLayer: 'normal',
        traffic: false,
        zoomMin: 13,
        zoomMax: 17,
        theme: 'auto',
      });
      expect(settings.opacity).toBeGreaterThanOrEqual(80);
      expect([settings.singleTap, settings.doubleTap].sort()).toEqual([
        'iconify',
        'pause',
      ]);
    }
  }));

test('a restart loses no setting', () =>
  checkInvariant(({storage, store}) => {
    const services = createTestServices();
    storage.values.forEach((value, key) => services.storage.set(key, value));
    const restarted = createRuntime(services);
    expect(restarted.store.get(settingsAtom)).toEqual(store.get(settingsAtom));
    expect(restarted.store.get(windowStateAtom)).toEqual(
      store.get(windowStateAtom),
    );
  }));
