import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import styled from 'styled-components/native';

import {useToggleAnimation} from '@/hooks/useToggleAnimation';

const THUMB_TRAVEL = 20;

/** Draws a switch. The row around it is the touch target and has the role. */
export default function SwitchIndicator({isOn}: {isOn: boolean}): ReactElement {
  const progress = useToggleAnimation(isOn);
  const translateX = Animated.multiply(progress, THUMB_TRAVEL);
  return (
    <Track>
      <ActiveTrack style={{opacity: progress}} />
      <Thumb style={{transform: [{translateX}]}} />
    </Track>
  );
}

const Track = styled.View`
  width: 48px;
  padding: 3px;
  border-radius: 14px;
  background-color: ${({theme}) => theme.colors.track};
`;

const ActiveTrack = styled(Animated.View)`
  position: absolute;
  inset: 0;
  border-radius: 14px;
  background-color: ${({theme}) => theme.colors.brand};
`;

const Thumb = styled(Animated.View)`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({theme}) => theme.colors.white};
`;
