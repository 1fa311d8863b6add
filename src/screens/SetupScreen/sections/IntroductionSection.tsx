import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import Logo from '@/assets/Logo';
import Headline from '@/components/Headline';
import {useIsLandscape} from '@/hooks/useIsLandscape';

export default function IntroductionSection(): ReactElement {
  // In one row, the first step's button is visible without scrolling.
  const isRow = useIsLandscape();
  return (
    <Section $isRow={isRow}>
      <Logo size={48} />
      <Headline
        variant="display"
        title={`A map that stays${isRow ? ' ' : '\n'}on top of every app`}
        subtitle="Three quick steps and it’s ready to go."
      />
    </Section>
  );
}

const Section = styled.View<{$isRow: boolean}>`
  flex-direction: ${({$isRow}) => ($isRow ? 'row' : 'column')};
  align-items: ${({$isRow}) => ($isRow ? 'center' : 'stretch')};
  gap: 20px;
  padding: 20px 0;
`;
