import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import type {AccessibilityProps} from 'react-native';

import {windowFlagsAtom} from '@/atoms/overlay';
import {updateSettingsAtom} from '@/atoms/settings';
import {isMenuOpenAtom} from '@/atoms/windowFrame';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import type {OverlayCommand} from '@/models/OverlayCommand';

interface Action {
  name: string;
  label: string;
  runAction(): void;
}

/** TalkBack's equivalents of the gestures. They are deliberate, so the touch lock allows them. */
export function useAccessibilityActions(): AccessibilityProps {
  const {store, overlayController} = useRuntime();
  const {isPaused, isIconified} = useAtomValue(windowFlagsAtom);
  const isTouchLocked = useSetting('touchLock');

  return useMemo(() => {
    function createCommandAction(
      command: OverlayCommand,
      label: string,
    ): Action {
      return {
        name: command,
        label,
        runAction: () => overlayController.dispatchCommand(command),
      };
    }

    const actions: Action[] = [
      isPaused
        ? createCommandAction('resume', 'Resume')
        : createCommandAction('pause', 'Pause'),
      isIconified
        ? createCommandAction('deiconify', 'Restore')
        : createCommandAction('iconify', 'Shrink'),
      {
        name: 'menu',
        label: 'Menu',
        runAction: () => store.set(isMenuOpenAtom, true),
      },
      createCommandAction('hide', 'Hide'),
    ];
    if (isTouchLocked) {
      actions.push({
        name: 'unlock',
        label: 'Unlock',
        runAction: () => store.set(updateSettingsAtom, {touchLock: false}),
      });
    }

    return {
      accessibilityActions: actions.map(({name, label}) => ({name, label})),
      onAccessibilityAction: ({nativeEvent}) =>
        actions.find(({name}) => name === nativeEvent.actionName)?.runAction(),
    };
  }, [store, overlayController, isPaused, isIconified, isTouchLocked]);
}
