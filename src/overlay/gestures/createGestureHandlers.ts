import {windowFlagsAtom} from '@/atoms/overlay';
import {settingsAtom, updateSettingsAtom} from '@/atoms/settings';
import {
  endPanGestureAtom,
  isMenuOpenAtom,
  panGestureAtom,
} from '@/atoms/windowFrame';
import {getTapCommand} from '@/domain/window/tapCommand';
import type {Runtime} from '@/services/createRuntime';

import type {GestureHandlers} from './GestureRecognizer';

const MENU_LONG_PRESS_MS = 500;
const UNLOCK_LONG_PRESS_MS = 1500;

/** Returns the handlers for a touch that starts now. */
export function createGestureHandlers({
  store,
  overlayController,
}: Runtime): GestureHandlers {
  const settings = store.get(settingsAtom);
  if (settings.touchLock) {
    return {
      longPressTimeoutMs: UNLOCK_LONG_PRESS_MS,
      onLongPress: () => store.set(updateSettingsAtom, {touchLock: false}),
    };
  }
  return {
    longPressTimeoutMs: MENU_LONG_PRESS_MS,
    onLongPress: () => store.set(isMenuOpenAtom, true),
    isDoubleTapEnabled: settings.doubleTap !== 'none',
    onTap(tapType) {
      const command = getTapCommand(
        tapType,
        store.get(windowFlagsAtom),
        settings,
      );
      if (command) {
        overlayController.dispatchCommand(command);
      }
    },
    onPan: gesture => store.set(panGestureAtom, gesture),
    onPanEnd: () => store.set(endPanGestureAtom),
  };
}
