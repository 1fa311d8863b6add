import type {LocationAvailability} from '@/models/Location';
import type {
  NotificationAction,
  NotificationContent,
} from '@/models/NativeState';
import type {OverlayMode} from '@/models/OverlayMode';
import {OVERLAY_MODE_LABELS} from '@/models/OverlayMode';
import type {Settings} from '@/models/Settings';

import {formatSpeed} from './readouts/format';
import {SPEED_UNITS} from './units';

export interface NotificationInput extends LocationAvailability {
  mode: OverlayMode;
  isPaused: boolean;
  notificationSpeedMps: number | null;
  settings: Settings;
}

const STOP_ACTION: NotificationAction = {label: 'Stop', command: 'stop'};

export function createNotificationContent(
  input: NotificationInput,
): NotificationContent {
  const priority = input.settings.notifPriority;
  if (input.mode === 'stopped') {
    // The next service instance posts this until its first command is applied.
    return {
      title: 'Starting',
      text: 'Tap to open Porthole',
      priority,
      actions: [STOP_ACTION],
    };
  }
  return {
    title: createTitle(input),
    text: createText(input),
    priority,
    actions: [
      input.mode === 'hidden'
        ? {label: 'Show', command: 'show'}
        : {label: 'Hide', command: 'hide'},
      input.isPaused
        ? {label: 'Resume', command: 'resume'}
        : {label: 'Pause', command: 'pause'},
      STOP_ACTION,
    ],
  };
}

function createTitle({
  mode,
  isPaused,
  notificationSpeedMps,
  settings,
}: NotificationInput): string {
  const label = OVERLAY_MODE_LABELS[mode];
  if (mode === 'hidden' || isPaused || notificationSpeedMps === null) {
    return label;
  }
  const speed = formatSpeed(notificationSpeedMps, settings);
  return `${label} · ${speed} ${SPEED_UNITS[settings.speedUnit].symbol}`;
}

function createText(input: NotificationInput): string {
  if (input.mode === 'hidden') {
    return 'GPS is off while the map is hidden';
  }
  if (!input.hasLocationAccess) {
    return 'Location needed. Tap to open Porthole';
  }
  if (!input.isLocationEnabled) {
    return 'Location is off. Tap to open Porthole';
  }
  if (input.isPaused) {
    return 'GPS is off while the map is paused';
  }
  return input.mode === 'iconified'
    ? 'The map is an icon. Tap to open Porthole'
    : 'Tap to open Porthole';
}
