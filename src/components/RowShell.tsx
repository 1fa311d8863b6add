import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';

import type {ColorName} from '@/constant/color';

import AppText from './AppText';

export interface RowContent {
  label: string;
  description?: string;
  descriptionColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export default function RowShell({
  label,
  description,
  descriptionColor = 'textSecondary',
  leading,
  trailing,
}: RowContent): ReactElement {
  return (
    <Row>
      {leading}
      <Texts>
        <AppText variant={leading ? 'title' : 'label'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color={descriptionColor}>
            {description}
          </AppText>
        )}
      </Texts>
      {trailing}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 0;
`;

const Texts = styled.View`
  flex: 1;
`;
