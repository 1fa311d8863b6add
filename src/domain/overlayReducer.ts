import {match} from 'ts-pattern';

import type {CommandEvent, OverlayCommand} from '@/models/OverlayCommand';
import type {OverlayMode} from '@/models/OverlayMode';
import type {WindowState} from '@/models/WindowState';

export type WindowFlags = Pick<
  WindowState,
  'isPaused' | 'isIconified' | 'isHidden'
>;

export function reduceWindowState(
  state: WindowState,
  command: OverlayCommand,
): WindowState {
  return match(command)
    .with('start', 'show', () => ({...state, isHidden: false, isPaused: false}))
    .with('hide', () => ({...state, isHidden: true}))
    .with('toggle', () =>
      reduceWindowState(state, state.isHidden ? 'show' : 'hide'),
    )
    .with('pause', () => ({...state, isPaused: true}))
    .with('resume', () => ({...state, isPaused: false}))
    .with('iconify', () => ({...state, isIconified: true}))
    .with('deiconify', () => ({...state, isIconified: false}))
    .with('restore', 'stop', () => state)
    .exhaustive();
}

/** After a kill the stored state still reads as shown, so `toggle` would hide the window. */
export function resolveCommand({
  command,
  wasServiceRunning,
}: CommandEvent): OverlayCommand {
  return command === 'toggle' && !wasServiceRunning ? 'show' : command;
}

export function getOverlayMode(
  isServiceRunning: boolean,
  flags: WindowFlags,
): OverlayMode {
  if (!isServiceRunning) {
    return 'stopped';
  }
  if (flags.isHidden) {
    return 'hidden';
  }
  if (flags.isIconified) {
    return 'iconified';
  }
  return flags.isPaused ? 'paused' : 'running';
}
