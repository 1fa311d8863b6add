import type {ReactElement, ReactNode, TouchEvent} from 'react';
import {useEffect, useRef} from 'react';

import type {FakeOverlayHost} from '../../../test/fakes/FakeOverlayHost';
import {useFakeState} from '../useFakeState';

/** After a long press, the browser would click the menu item that is now under the finger. */
function suppressGestureClick(event: TouchEvent): void {
  if ((event.target as Element).closest('[data-testid=gesture-view]')) {
    event.preventDefault();
  }
}

/** Mounts `children` while the window is visible, at the frame that the app sent. */
export default function ServiceWindow({
  overlayHost,
  children,
}: {
  overlayHost: FakeOverlayHost;
  children: ReactNode;
}): ReactElement | null {
  const isVisible = useFakeState(
    overlayHost,
    () => overlayHost.nativeState?.isWindowVisible,
  );
  const frame = useFakeState(overlayHost, () => overlayHost.windowFrame);
  const windowRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    function reportOutsideTouch(event: PointerEvent): void {
      if (!windowRef.current?.contains(event.target as Node)) {
        overlayHost.emitOutsideTouch();
      }
    }
    document.addEventListener('pointerdown', reportOutsideTouch);
    return () =>
      document.removeEventListener('pointerdown', reportOutsideTouch);
  }, [overlayHost]);

  if (!isVisible || frame === null) {
    return null;
  }
  return (
    <div
      ref={windowRef}
      className="overlay-window"
      style={{
        left: frame.x,
        top: frame.y,
        width: frame.width,
        height: frame.height,
      }}
      onTouchEnd={suppressGestureClick}
      onContextMenu={event => event.preventDefault()}>
      {children}
    </div>
  );
}
