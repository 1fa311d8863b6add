import {nativeStateAtom} from '@/atoms/nativeState';
import type {Store} from '@/atoms/Store';
import {windowFrameAtom} from '@/atoms/windowFrame';

import type {OverlayHost} from './OverlayHost';

/** The only sender of state to Android. It uses no timer, as timers stop while the overlay is hidden. */
export function syncNativeState(store: Store, host: OverlayHost): void {
  function sendWindowFrame(): void {
    host.setWindowFrame(store.get(windowFrameAtom));
  }

  function sendNativeState(): void {
    host.applyNativeState(store.get(nativeStateAtom));
  }

  store.sub(windowFrameAtom, sendWindowFrame);
  store.sub(nativeStateAtom, sendNativeState);
  sendWindowFrame();
  sendNativeState();
}
