import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import {MIN_TOUCH_TARGET} from '@/constant/layout';
import {useToggleAnimation} from '@/hooks/useToggleAnimation';

export default function Segment({
  label,
  isSelected,
  isLocked,
  isDisabled,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  isLocked: boolean;
  isDisabled: boolean;
  onPress(): void;
}): ReactElement {
  const progress = useToggleAnimation(isSelected);
  const enabledColor = isSelected ? 'text' : 'textSecondary';
  return (
    <Container
      role="radio"
      aria-label={isLocked ? `${label}, Premium` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}>
      <Highlight style={{opacity: progress}} />
      {isLocked && <Icon icon={Lock} color="warning" size={13} />}
      <AppText
        variant="smallLabel"
        color={isDisabled ? 'textDisabled' : enabledColor}>
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: ${MIN_TOUCH_TARGET}px;
  min-height: ${MIN_TOUCH_TARGET}px;
  padding: 8px 11px;
`;

const Highlight = styled(Animated.View)`
  position: absolute;
  top: 6px;
  right: 0;
  bottom: 6px;
  left: 0;
  border: 1px solid ${({theme}) => theme.colors.outline};
  border-radius: 11px;
  background-color: ${({theme}) => theme.colors.surfaceElevated};
`;
