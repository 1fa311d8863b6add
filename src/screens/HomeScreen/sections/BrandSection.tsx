import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import Logo from '@/assets/Logo';
import AppText from '@/components/AppText';

export default function BrandSection(): ReactElement {
  return (
    <Section>
      <Logo size={30} />
      <AppText variant="appBar" weight="bold" role="heading">
        Porthole
      </AppText>
    </Section>
  );
}

const Section = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  margin-bottom: 4px;
`;
