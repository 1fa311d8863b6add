import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';

const DURATION_MS = 160;

/** Returns a value that animates between 0 and 1 when `isOn` changes. */
export function useToggleAnimation(isOn: boolean): Animated.Value {
  const [progress] = useState(() => new Animated.Value(Number(isOn)));
  const wasOn = useRef(isOn);

  useEffect(() => {
    if (wasOn.current !== isOn) {
      wasOn.current = isOn;
      Animated.timing(progress, {
        toValue: Number(isOn),
        duration: DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  }, [isOn, progress]);

  return progress;
}
