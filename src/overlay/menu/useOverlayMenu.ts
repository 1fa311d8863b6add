import {useCallback, useEffect, useState} from 'react';

import {updateSettingsAtom} from '@/atoms/settings';
import {isMenuOpenAtom} from '@/atoms/windowFrame';
import {useRuntime} from '@/hooks/useRuntime';
import type {Settings} from '@/models/Settings';
import {Timer} from '@/services/Timer';

const IDLE_TIMEOUT_MS = 6000;

interface OverlayMenuActions {
  restartIdleTimer(): void;
  selectSettings(changes: Partial<Settings>): void;
  openApp(): void;
  hideOverlay(): void;
}

/** Each choice closes the menu, as does `IDLE_TIMEOUT_MS` without a touch. */
export function useOverlayMenu(): OverlayMenuActions {
  const {store, overlayController} = useRuntime();
  const [idleTimer] = useState(() => new Timer());
  const closeMenu = useCallback(
    () => store.set(isMenuOpenAtom, false),
    [store],
  );
  const restartIdleTimer = useCallback(
    () => idleTimer.start(IDLE_TIMEOUT_MS, closeMenu),
    [idleTimer, closeMenu],
  );

  useEffect(() => {
    restartIdleTimer();
    return () => idleTimer.cancel();
  }, [idleTimer, restartIdleTimer]);

  return {
    restartIdleTimer,
    selectSettings(changes) {
      closeMenu();
      if (store.set(updateSettingsAtom, changes) === 'locked') {
        overlayController.openApp('Premium');
      }
    },
    openApp() {
      closeMenu();
      overlayController.openApp();
    },
    hideOverlay: () => overlayController.dispatchCommand('hide'),
  };
}
