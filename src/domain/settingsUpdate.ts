import type {Settings} from '@/models/Settings';

/** Merges `changes`, and adjusts the fields that depend on the changed ones. */
export function mergeSettings(
  settings: Settings,
  changes: Partial<Settings>,
): Settings {
  const {zoomMin, zoomMax, singleTap, doubleTap} = settings;
  const isTapSwapped = changes.singleTap === doubleTap;
  return {
    ...settings,
    zoomMin: Math.min(zoomMin, changes.zoomMax ?? zoomMax),
    zoomMax: Math.max(zoomMax, changes.zoomMin ?? zoomMin),
    doubleTap: isTapSwapped ? singleTap : doubleTap,
    ...changes,
  };
}
