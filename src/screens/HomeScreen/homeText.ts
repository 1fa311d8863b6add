import {match} from 'ts-pattern';

import type {OverlayMode} from '@/models/OverlayMode';
import type {PermissionGrants} from '@/models/Permission';
import type {Settings} from '@/models/Settings';

export const MODE_TITLES: Record<OverlayMode, string> = {
  running: 'Your map is on screen',
  paused: 'Your map is paused',
  iconified: 'Your map is an icon',
  hidden: 'Your map is hidden',
  stopped: 'Your map is off',
};

const TAP_EFFECTS = {pause: 'pause', iconify: 'shrink'} as const;

export function getHelpText(
  mode: OverlayMode,
  settings: Settings,
  grants: PermissionGrants,
): string {
  return match({mode, touchLock: settings.touchLock})
    .with({mode: 'stopped'}, () => getStoppedText(grants))
    .with({mode: 'hidden'}, () => 'GPS is off until you show it again.')
    .with({touchLock: true}, () => 'Touch lock is on. Hold the map to unlock.')
    .with({mode: 'paused'}, () => 'GPS is off. Tap the map to resume.')
    .with({mode: 'iconified'}, () => 'Tap the icon to bring the map back.')
    .with({mode: 'running'}, () => getTapText(settings))
    .exhaustive();
}

function getStoppedText({preciseLocation, overlay}: PermissionGrants): string {
  return match([preciseLocation, overlay])
    .with([true, true], () => 'Show it and it floats above every app.')
    .with([true, false], () => 'Allow drawing over apps to turn it on.')
    .with([false, true], () => 'Allow location to turn it on.')
    .with([false, false], () => 'Allow both permissions to turn it on.')
    .exhaustive();
}

function getTapText({singleTap, doubleTap}: Settings): string {
  return doubleTap === 'none' || doubleTap === singleTap
    ? `Tap it to ${TAP_EFFECTS[singleTap]}, hold it for the menu.`
    : `Tap it to ${TAP_EFFECTS[singleTap]}, double-tap to ${TAP_EFFECTS[doubleTap]} it.`;
}
