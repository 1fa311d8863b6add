import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {useRuntime} from '@/hooks/useRuntime';

import OverlayText from '../components/OverlayText';

/** A narrow window shows the last credit only. Settings shows all of them. */
export default function MapAttribution({
  isNarrow,
}: {
  isNarrow: boolean;
}): ReactElement {
  const {attribution} = useRuntime().services.configuration.map;
  const lastCreditIndex = Math.max(0, attribution.lastIndexOf('©'));
  return (
    <Container>
      <OverlayText
        size={8}
        weight="regular"
        color="textSecondary"
        numberOfLines={2}>
        {isNarrow ? attribution.slice(lastCreditIndex) : attribution}
      </OverlayText>
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  max-width: 100%;
  padding: 1px 5px;
  border-top-left-radius: 6px;
  background-color: ${({theme}) => theme.colors.backgroundTranslucent};
`;
