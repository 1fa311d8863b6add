import type {NativeState, WidgetState} from '@/models/NativeState';
import type {OverlayMode} from '@/models/OverlayMode';

import type {NotificationInput} from './notification';
import {createNotificationContent} from './notification';

export interface NativeStateInput extends NotificationInput {
  isScreenOn: boolean;
  hasFreshFix: boolean;
  isCompassSelected: boolean;
}

export function deriveNativeState(input: NativeStateInput): NativeState {
  const {mode, isPaused, settings} = input;
  const widgetState = getWidgetState(mode);
  const isWindowVisible = widgetState === 'shown';
  const isWindowActive = isWindowVisible && !isPaused;
  const isGpsEnabled =
    isWindowActive && input.isScreenOn && input.hasLocationAccess;
  // The map's rotation and its position arrow also display the direction.
  const isDirectionDisplayed =
    mode === 'running' &&
    input.hasFreshFix &&
    (settings.showDirection || !settings.infoOnly);
  return {
    isWindowVisible,
    keepScreenOn: isWindowActive && settings.keepScreenOn,
    isGpsEnabled,
    isCompassEnabled:
      isGpsEnabled && isDirectionDisplayed && input.isCompassSelected,
    notification: createNotificationContent(input),
    widgetState,
  };
}

function getWidgetState(mode: OverlayMode): WidgetState {
  return mode === 'stopped' || mode === 'hidden' ? mode : 'shown';
}
