import fc from 'fast-check';

import {updateSettingsAtom} from '@/atoms/settings';
import {
  endPanGestureAtom,
  isMenuOpenAtom,
  panGestureAtom,
} from '@/atoms/windowFrame';

import {DEV_LICENSE_KEY} from '../../dev/FakeLicenseProvider';
import {LANDSCAPE_DISPLAY, PORTRAIT_DISPLAY} from '../fakes/FakeOverlayHost';
import {startProcess} from '../harness/startProcess';

const anyDistance = fc.integer({min: -900, max: 900});

/** Each event type has an arbitrary for its value and a function that applies it. */
const EVENT_TYPES = {
  uiCommand: {
    arbitrary: fc.constantFrom(
      'start',
      'toggle',
      'pause',
      'resume',
      'iconify',
      'deiconify',
      'hide',
      'stop',
    ),
    applyValue: ({runtime}, command) =>
      runtime.overlayController.dispatchCommand(command),
  },
  serviceCommand: {
    arbitrary: fc.constantFrom('toggle', 'show', 'hide', 'pause', 'resume'),
    applyValue: ({overlayHost}, command) => overlayHost.emitCommand(command),
  },
  pan: {
    arbitrary: fc.record({
      origin: fc.record({
        x: fc.constantFrom(0, 100, 999),
        y: fc.constantFrom(0, 999),
      }),
      dx: anyDistance,
      dy: anyDistance,
    }),
    applyValue: ({runtime}, gesture) =>
      runtime.store.set(panGestureAtom, gesture),
  },
  panEnd: {
    arbitrary: fc.constant(null),
    applyValue: ({runtime}) => runtime.store.set(endPanGestureAtom),
  },
  menu: {
    arbitrary: fc.boolean(),
    applyValue: ({runtime}, isOpen) =>
      runtime.store.set(isMenuOpenAtom, isOpen),
  },
  display: {
    arbitrary: fc.constantFrom(
      PORTRAIT_DISPLAY,
      {...PORTRAIT_DISPLAY, width: 320, height: 568},
      {...LANDSCAPE_DISPLAY, insetLeft: 40, insetRight: 48},
    ),
    applyValue: ({overlayHost}, display) =>
      overlayHost.emitDisplayMetrics(display),
  },
  screen: {
    arbitrary: fc.boolean(),
    applyValue: ({overlayHost}, isOn) => overlayHost.emitScreenState(isOn),
  },
  grants: {
    arbitrary: fc.record({
      preciseLocation: fc.boolean(),
      overlay: fc.boolean(),
    }),
    applyValue({permissions, overlayHost}, grants) {
      permissions.setGrants(grants);
      if (!grants.overlay) {
        overlayHost.emitServiceStopped('overlayPermissionLost');
      }
      permissions.resumeActivity();
    },
  },
  settings: {
    arbitrary: fc.constantFrom(
      {speedUnit: 'kn'},
      {infoOnly: true},
      {singleTap: 'iconify'},
      {singleTap: 'pause'},
      {opacity: 85},
      {opacity: 30},
      {baseLayer: 'satellite'},
      {traffic: true},
      {zoomMin: 19},
      {zoomMax: 4},
      {theme: 'dark'},
      {doubleTap: 'none'},
      {doubleTap: 'pause'},
    ),
    applyValue: ({runtime}, changes) =>
      runtime.store.set(updateSettingsAtom, changes),
  },
  activation: {
    arbitrary: fc.boolean(),
    applyValue: ({runtime: {entitlementService}}, isActivation) =>
      isActivation
        ? entitlementService.activateLicense(DEV_LICENSE_KEY)
        : entitlementService.deactivateLicense(),
  },
  licenseProvider: {
    arbitrary: fc.record({isOffline: fc.boolean(), isKeyRevoked: fc.boolean()}),
    applyValue: ({licenseProvider}, state) =>
      Object.assign(licenseProvider, state),
  },
  restart: {
    arbitrary: fc.constantFrom(null, 'start', 'restore', 'toggle'),
    applyValue(app, command) {
      app.runtime = startProcess({services: app.services, command}).runtime;
      return app.runtime.entitlementService.revalidateLicense();
    },
  },
};

export const anyEvent = fc.oneof(
  ...Object.entries(EVENT_TYPES).map(([type, {arbitrary}]) =>
    arbitrary.map(value => ({type, value})),
  ),
);

export function applyEvent(app, {type, value}) {
  return EVENT_TYPES[type].applyValue(app, value);
}
