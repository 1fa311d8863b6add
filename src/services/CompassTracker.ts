import {isCompassEnabledAtom} from '@/atoms/nativeState';
import type {Store} from '@/atoms/Store';
import {compassReadingAtom, isCompassSelectedAtom} from '@/atoms/tracking';
import type {CompassReading} from '@/domain/tracking/compass';
import {
  COMPASS_UPDATE_INTERVAL_MS,
  filterHeading,
  isSignificantChange,
} from '@/domain/tracking/compass';
import type {Heading} from '@/models/Location';

import {Timer} from './Timer';

/** Filters every compass sample, and publishes the result at a limited rate. */
export class CompassTracker {
  private readonly throttleTimer = new Timer();
  private reading: CompassReading | null = null;

  constructor(private readonly store: Store) {
    store.sub(isCompassEnabledAtom, () => {
      this.reading = null;
      this.throttleTimer.cancel();
    });
    // A reading from an earlier selection would be displayed until the first sample.
    store.sub(isCompassSelectedAtom, () => store.set(compassReadingAtom, null));
  }

  handleHeading(heading: Heading): void {
    if (!this.store.get(isCompassEnabledAtom)) {
      return;
    }
    this.reading = filterHeading(this.reading, heading);
    if (
      this.reading !== null &&
      !this.throttleTimer.isPending &&
      isSignificantChange(this.store.get(compassReadingAtom), this.reading)
    ) {
      this.store.set(compassReadingAtom, this.reading);
      // Samples are continuous, so the next one serves as the trailing update.
      this.throttleTimer.start(COMPASS_UPDATE_INTERVAL_MS, () => {});
    }
  }
}
