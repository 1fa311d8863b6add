import {useEffect, useState} from 'react';
import type {GestureResponderHandlers} from 'react-native';
import {PanResponder} from 'react-native';

import {settingsAtom} from '@/atoms/settings';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import {Timer} from '@/services/Timer';

import {createGestureHandlers} from './createGestureHandlers';
import {GestureRecognizer} from './GestureRecognizer';

const LOCK_HINT_DURATION_MS = 2000;

interface WindowGestures {
  panHandlers: GestureResponderHandlers;
  isLockHintVisible: boolean;
}

export function useWindowGestures(): WindowGestures {
  const runtime = useRuntime();
  const isTouchLocked = useSetting('touchLock');
  const [wasTouchBlocked, setWasTouchBlocked] = useState(false);
  const [lockHintTimer] = useState(() => new Timer());
  const [recognizer] = useState(() => new GestureRecognizer());

  // Created once: a new PanResponder would lose the gesture in progress.
  const [{panHandlers}] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant({nativeEvent: {locationX, locationY}}) {
        recognizer.startTouch(
          {x: locationX, y: locationY},
          createGestureHandlers(runtime),
        );
        if (runtime.store.get(settingsAtom).touchLock) {
          setWasTouchBlocked(true);
          lockHintTimer.start(LOCK_HINT_DURATION_MS, () =>
            setWasTouchBlocked(false),
          );
        }
      },
      onPanResponderMove: (_event, {dx, dy}) => recognizer.moveTouch(dx, dy),
      onPanResponderRelease: () => recognizer.releaseTouch(),
      onPanResponderTerminate: () => recognizer.cancelTouch(),
    }),
  );

  useEffect(
    () => () => {
      recognizer.cancelTouch();
      lockHintTimer.cancel();
    },
    [recognizer, lockHintTimer],
  );

  return {panHandlers, isLockHintVisible: isTouchLocked && wasTouchBlocked};
}
