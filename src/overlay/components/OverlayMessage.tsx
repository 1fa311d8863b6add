import {useAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {windowFlagsAtom} from '@/atoms/overlay';
import Icon from '@/components/Icon';
import {ICON_SIZE} from '@/domain/window/windowGeometry';

import OverlayText from './OverlayText';

/** A message at the centre of the window. The iconified window shows only `icon`. */
export default function OverlayMessage({
  icon,
  title,
  hint,
}: {
  icon: LucideIcon;
  title: string;
  hint: string;
}): ReactElement {
  const {isIconified} = useAtomValue(windowFlagsAtom);
  return (
    <Container>
      <Message $radius={isIconified ? ICON_SIZE / 2 : 16}>
        <Icon icon={icon} color="white" />
        {!isIconified && (
          <>
            <OverlayText size={13} color="white">
              {title}
            </OverlayText>
            <OverlayText size={11} weight="regular" color="white">
              {hint}
            </OverlayText>
          </>
        )}
      </Message>
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
`;

const Message = styled.View<{$radius: number}>`
  align-items: center;
  gap: 3px;
  padding: 14px;
  border-radius: ${({$radius}) => $radius}px;
  background-color: ${({theme}) => theme.colors.badge};
`;
