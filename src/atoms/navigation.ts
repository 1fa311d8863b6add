import {atom} from 'jotai/vanilla';

export type PendingRoute = 'Home' | 'Premium';

/** A screen requested from outside the navigator, which opens it once it is ready. */
export const pendingRouteAtom = atom<PendingRoute | null>(null);
