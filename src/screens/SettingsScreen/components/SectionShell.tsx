import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import {GUTTER} from '@/constant/layout';

export default function SectionShell({
  title,
  hasDivider = true,
  children,
}: {
  title: string;
  hasDivider?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Section $dividerWidth={hasDivider ? 8 : 0}>
      <Title variant="caption" weight="semibold" color="brand" role="heading">
        {title}
      </Title>
      {children}
    </Section>
  );
}

const Section = styled.View<{$dividerWidth: number}>`
  padding: 18px ${GUTTER}px 8px;
  border-top-width: ${({$dividerWidth}) => $dividerWidth}px;
  border-top-color: ${({theme}) => theme.colors.surface};
`;

const Title = styled(AppText)`
  margin-bottom: 2px;
`;
