import type {WindowFlags} from '@/domain/overlayReducer';
import type {OverlayCommand} from '@/models/OverlayCommand';
import type {Settings} from '@/models/Settings';

export type TapType = 'singleTap' | 'doubleTap';

export function getTapCommand(
  tapType: TapType,
  flags: WindowFlags,
  settings: Settings,
): OverlayCommand | null {
  const action = settings[tapType];
  if (flags.isIconified) {
    return 'deiconify';
  }
  if (flags.isPaused && (tapType === 'singleTap' || action === 'pause')) {
    return 'resume';
  }
  return action === 'none' ? null : action;
}
