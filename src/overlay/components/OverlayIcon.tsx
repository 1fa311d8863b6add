import {useAtomValue} from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {windowFlagsAtom} from '@/atoms/overlay';
import {readoutsAtom} from '@/atoms/readouts';
import Icon from '@/components/Icon';
import type {ColorName} from '@/constant/color';
import type {ReadoutTone} from '@/domain/readouts/readouts';
import {SPEED_UNITS} from '@/domain/units';
import {ICON_SIZE} from '@/domain/window/windowGeometry';

import {TONE_COLORS} from '../readouts/toneColors';
import OverlayText from './OverlayText';

const RING_COLORS: Record<ReadoutTone, ColorName> = {
  normal: 'brand',
  dimmed: 'textDisabled',
  alert: 'error',
};

const MAX_FONT_SIZE = 18;
/** Font size times character count that fits inside the ring. */
const MAX_TEXT_EXTENT = 48;

export default function OverlayIcon(): ReactElement | null {
  const {speed} = useAtomValue(readoutsAtom);
  const {isPaused} = useAtomValue(windowFlagsAtom);
  if (speed === null) {
    return null;
  }
  return (
    <Ring testID="overlay-icon" $color={RING_COLORS[speed.tone]}>
      <OverlayText
        testID="speed-value"
        size={Math.min(MAX_FONT_SIZE, MAX_TEXT_EXTENT / speed.text.length)}
        lineHeight={MAX_FONT_SIZE}
        weight="bold"
        color={TONE_COLORS[speed.tone]}>
        {speed.text}
      </OverlayText>
      {isPaused ? (
        <Icon icon={Pause} color="textSecondary" size={10} />
      ) : (
        <OverlayText
          size={9}
          lineHeight={10}
          weight="medium"
          color="textSecondary">
          {SPEED_UNITS[speed.unit].symbol}
        </OverlayText>
      )}
    </Ring>
  );
}

const Ring = styled.View<{$color: ColorName}>`
  width: ${ICON_SIZE}px;
  height: ${ICON_SIZE}px;
  align-items: center;
  justify-content: center;
  padding-top: 2px;
  border: 2px solid ${({theme, $color}) => theme.colors[$color]};
  border-radius: ${ICON_SIZE / 2}px;
  background-color: ${({theme}) => theme.colors.background};
`;
