import type {ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import styled from 'styled-components/native';

import {useSetting} from '@/hooks/useSetting';

/** The window's background, corners and border. It has no shadow, whose padding would take touches. */
export default function WindowShell({
  children,
  ...viewProps
}: ViewProps): ReactElement {
  const cornerRadius = useSetting('cornerRadius');
  return (
    <Background {...viewProps} $radius={cornerRadius}>
      {children}
      <Border $radius={cornerRadius} />
    </Background>
  );
}

const Background = styled.View<{$radius: number}>`
  position: absolute;
  inset: 0;
  overflow: hidden;
  border-radius: ${({$radius}) => $radius}px;
  background-color: ${({theme}) => theme.colors.background};
`;

const Border = styled.View<{$radius: number}>`
  position: absolute;
  inset: 0;
  pointer-events: none;
  border: 1px solid ${({theme}) => theme.colors.outline};
  border-radius: ${({$radius}) => $radius}px;
`;
