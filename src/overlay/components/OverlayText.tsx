import type {ReactElement} from 'react';
import {memo} from 'react';
import type {TextProps} from 'react-native';
import styled from 'styled-components/native';

import type {ColorName} from '@/constant/color';
import type {FontWeight} from '@/constant/font';
import {FONTS} from '@/constant/font';

/** Text sized by the window. It ignores the system font scale, which would overflow it. */
function OverlayText({
  size,
  lineHeight = size * 1.2,
  weight = 'semibold',
  color = 'text',
  ...textProps
}: TextProps & {
  size: number;
  lineHeight?: number;
  weight?: FontWeight;
  color?: ColorName;
}): ReactElement {
  return (
    <StyledText
      allowFontScaling={false}
      numberOfLines={1}
      $size={size}
      $lineHeight={lineHeight}
      $weight={weight}
      $color={color}
      {...textProps}
    />
  );
}

export default memo(OverlayText);

const StyledText = styled.Text<{
  $size: number;
  $lineHeight: number;
  $weight: FontWeight;
  $color: ColorName;
}>`
  color: ${({theme, $color}) => theme.colors[$color]};
  font-family: ${({$weight}) => FONTS[$weight]};
  font-size: ${({$size}) => $size}px;
  font-variant: tabular-nums;
  line-height: ${({$lineHeight}) => $lineHeight}px;
`;
