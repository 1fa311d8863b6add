import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import Logo from '@/assets/Logo';
import Headline from '@/components/Headline';

export default function IntroductionSection(): ReactElement {
  return (
    <Section>
      <Logo size={48} />
      <Headline
        variant="display"
        title={'A map that stays\non top of every app'}
        subtitle="Three quick steps and it’s ready to go."
      />
    </Section>
  );
}

const Section = styled.View`
  gap: 22px;
  padding: 20px 0;
`;
