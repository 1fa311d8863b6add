import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';

import Icon from '@/components/Icon';
import {useSetting} from '@/hooks/useSetting';
import type {HorizontalSide} from '@/models/Geometry';

import {useCornerInset} from '../useCornerInset';

const ARC_PATHS: Record<HorizontalSide, string> = {
  left: 'M1.5 1.5a10 10 0 0 0 10 10',
  right: 'M11.5 1.5a10 10 0 0 1-10 10',
};

/** Only draws the handle; `GestureView` receives its touches. */
export default function ResizeHandle({
  side,
}: {
  side: HorizontalSide;
}): ReactElement {
  const {colors} = useTheme();
  const isTouchLocked = useSetting('touchLock');
  const offset = 4 + useCornerInset();
  return (
    <Corner testID={`resize-handle-${side}`} $side={side} $offset={offset}>
      {isTouchLocked ? (
        <Icon icon={Lock} color="textSecondary" size={11} />
      ) : (
        <Svg width={13} height={13} viewBox="0 0 13 13">
          <Path
            d={ARC_PATHS[side]}
            fill="none"
            stroke={colors.textDisabled}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </Corner>
  );
}

const Corner = styled.View<{$side: HorizontalSide; $offset: number}>`
  position: absolute;
  bottom: ${({$offset}) => $offset}px;
  ${({$side, $offset}) => `${$side}: ${$offset}px;`}
  width: 14px;
  height: 13px;
  align-items: center;
`;
