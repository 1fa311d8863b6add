import CheapRuler from 'cheap-ruler';

import type {LocationFix} from '@/models/Location';

import type {TestServices} from '../../test/createTestServices';

const FIX_INTERVAL_MS = 1000;
const HEADING_INTERVAL_MS = 62;

/** Emits fixes and headings while the app has the respective sensor enabled. */
export class LocationSimulator {
  isDemoDrive = true;
  hasSignal = true;
  /** Used while `isDemoDrive` is false. */
  readonly manualValues = {speedMs: 20, altitudeM: 347, courseDeg: 42};

  private fixIndex = 0;
  private fix: LocationFix;

  constructor(
    {overlayHost, locationSource}: TestServices,
    private readonly demoDrive: LocationFix[],
  ) {
    this.fix = demoDrive[0];
    setInterval(() => {
      if (overlayHost.nativeState?.isGpsEnabled) {
        this.fix = {...this.getNextFix(), time: performance.now()};
        if (this.hasSignal) {
          locationSource.emitFix(this.fix);
        }
      }
    }, FIX_INTERVAL_MS);
    setInterval(() => {
      if (overlayHost.nativeState?.isCompassEnabled) {
        const {courseDeg} = this.isDemoDrive ? this.fix : this.manualValues;
        locationSource.emitHeading({
          magneticDeg: courseDeg ?? 0,
          trueDeg: null,
          accuracy: 3,
        });
      }
    }, HEADING_INTERVAL_MS);
  }

  private getNextFix(): LocationFix {
    if (this.isDemoDrive) {
      this.fixIndex = (this.fixIndex + 1) % this.demoDrive.length;
      return this.demoDrive[this.fixIndex];
    }
    const {speedMs, courseDeg} = this.manualValues;
    const ruler = new CheapRuler(this.fix.lat, 'meters');
    const [lon, lat] = ruler.destination(
      [this.fix.lon, this.fix.lat],
      ((speedMs || 0) * FIX_INTERVAL_MS) / 1000,
      courseDeg || 0,
    );
    return {...this.fix, ...this.manualValues, lat, lon};
  }
}
