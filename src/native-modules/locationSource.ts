import type {LocationSource} from '@/services/LocationSource';

import NativeLocationSource from '../../specs/NativeLocationSource';

export const locationSource: LocationSource = {
  subscribe(listener) {
    NativeLocationSource.onFix(fix => listener.onFix(fix));
    NativeLocationSource.onHeading(heading => listener.onHeading(heading));
    NativeLocationSource.onAvailabilityChanged(availability =>
      listener.onAvailabilityChanged(availability),
    );
    NativeLocationSource.notifyListenersReady();
  },
  hasCompass: () => NativeLocationSource.hasCompass(),
  getAvailability: () => NativeLocationSource.getAvailability(),
};
