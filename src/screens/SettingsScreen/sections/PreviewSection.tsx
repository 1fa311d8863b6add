import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import {GUTTER} from '@/constant/layout';

import SampleWindow from '../components/SampleWindow';

/** Larger text would break within words beside the sample window. */
const MAX_FONT_SCALE = 1.3;

export default function PreviewSection(): ReactElement {
  return (
    <Section>
      <Texts>
        <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Preview
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Changes apply to your map right away.
        </AppText>
      </Texts>
      <SampleWindow />
    </Section>
  );
}

const Section = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  margin: 0 ${GUTTER}px;
  padding: 16px 16px 16px 20px;
  overflow: hidden;
  border-radius: 24px;
  background-color: ${({theme}) => theme.colors.brandContainer};
`;

const Texts = styled.View`
  flex: 1;
`;
