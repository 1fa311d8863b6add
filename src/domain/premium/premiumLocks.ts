import isEqual from 'fast-deep-equal';

import type {Entitlement} from '@/models/Entitlement';
import type {Settings} from '@/models/Settings';
import {DEFAULT_SETTINGS} from '@/models/Settings';

export const MIN_FREE_OPACITY = 80;

/** `unverified` keeps the last known state: unlocked only if a key was accepted. */
export function isPremiumUnlocked({status, licenseKey}: Entitlement): boolean {
  return (
    licenseKey !== null && (status === 'active' || status === 'unverified')
  );
}

/** Returns `settings` with each locked value reverted to its free default. */
export function revertLockedSettings(settings: Settings): Settings {
  const {baseLayer, traffic, zoomMin, zoomMax, theme} = DEFAULT_SETTINGS;
  return {
    ...settings,
    baseLayer,
    traffic,
    zoomMin,
    zoomMax,
    theme,
    opacity:
      settings.opacity < MIN_FREE_OPACITY
        ? DEFAULT_SETTINGS.opacity
        : settings.opacity,
    doubleTap: settings.singleTap === 'pause' ? 'iconify' : 'pause',
  };
}

export function hasLockedValue(settings: Settings): boolean {
  return !isEqual(settings, revertLockedSettings(settings));
}
