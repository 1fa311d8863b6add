import type {CommandEvent} from '@/models/OverlayCommand';
import type {StopReason} from '@/models/ServiceState';
import type {OverlayHost} from '@/services/OverlayHost';

import NativeOverlayHost from '../../specs/NativeOverlayHost';

export const overlayHost: OverlayHost = {
  subscribe(listener) {
    // Codegen types these fields as strings; test/android/ checks Kotlin's values.
    NativeOverlayHost.onCommand(event =>
      listener.onCommand(event as CommandEvent),
    );
    NativeOverlayHost.onServiceStopped(({reason}) =>
      listener.onServiceStopped(reason as StopReason),
    );
    NativeOverlayHost.onDisplayMetricsChanged(displayMetrics =>
      listener.onDisplayMetricsChanged(displayMetrics),
    );
    NativeOverlayHost.onScreenStateChanged(({isScreenOn}) =>
      listener.onScreenStateChanged(isScreenOn),
    );
    NativeOverlayHost.onOutsideTouch(() => listener.onOutsideTouch());
    NativeOverlayHost.notifyListenersReady();
  },
  isServiceRunning: () => NativeOverlayHost.isServiceRunning(),
  isScreenOn: () => NativeOverlayHost.isScreenOn(),
  getDisplayMetrics: () => NativeOverlayHost.getDisplayMetrics(),
  startService: () => NativeOverlayHost.startService(),
  stopService: () => NativeOverlayHost.stopService(),
  applyNativeState: state => NativeOverlayHost.applyNativeState(state),
  setWindowFrame: ({x, y, width, height}) =>
    NativeOverlayHost.setWindowFrame(x, y, width, height),
  openMainActivity: () => NativeOverlayHost.openMainActivity(),
};
