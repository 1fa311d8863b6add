import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';

import type {ReadoutLayout} from '@/domain/readouts/readoutLayout';
import {
  DETAIL_FONT_SIZE,
  DETAIL_LINE_HEIGHT,
} from '@/domain/readouts/readoutLayout';
import type {Readout} from '@/domain/readouts/readouts';

import OverlayText from '../components/OverlayText';
import {TONE_COLORS} from './toneColors';

export default function DetailRow({
  text,
  tone,
  icon,
  layout: {scale, isCompact},
  testID,
}: Readout & {
  icon: ReactNode;
  layout: ReadoutLayout;
  testID: string;
}): ReactElement {
  return (
    <Row>
      {!isCompact && icon}
      <OverlayText
        testID={testID}
        size={DETAIL_FONT_SIZE * scale}
        lineHeight={DETAIL_LINE_HEIGHT * scale}
        color={TONE_COLORS[tone]}>
        {text}
      </OverlayText>
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
`;
