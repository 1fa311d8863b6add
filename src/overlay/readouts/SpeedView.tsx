import type {ReactElement} from 'react';
import {memo} from 'react';
import styled from 'styled-components/native';

import type {ReadoutLayout} from '@/domain/readouts/readoutLayout';
import type {SpeedReadout} from '@/domain/readouts/readouts';
import {SPEED_UNITS} from '@/domain/units';

import OverlayText from '../components/OverlayText';
import {TONE_COLORS} from './toneColors';

/** The layout reserves this many digits; an airliner's fourth shrinks the font. */
const RESERVED_DIGIT_COUNT = 3;

function SpeedView({
  text,
  tone,
  unit,
  layout,
}: SpeedReadout & {layout: ReadoutLayout}): ReactElement {
  const fontSize = layout.speedFontSize * layout.scale;
  return (
    <Row testID="speed">
      <Digits
        testID="speed-value"
        size={fontSize * Math.min(1, RESERVED_DIGIT_COUNT / text.length)}
        lineHeight={fontSize}
        weight="bold"
        color={TONE_COLORS[tone]}>
        {text}
      </Digits>
      <OverlayText size={11.5 * layout.scale} color="textSecondary">
        {SPEED_UNITS[unit].symbol}
      </OverlayText>
    </Row>
  );
}

export default memo(SpeedView);

const Row = styled.View`
  flex-direction: row;
  align-items: baseline;
  gap: 4px;
`;

const Digits = styled(OverlayText)`
  letter-spacing: ${({size}) => -0.035 * size}px;
`;
