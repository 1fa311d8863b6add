import type {ReactElement} from 'react';
import type {TextProps} from 'react-native';
import styled from 'styled-components/native';

import type {ColorName} from '@/constant/color';
import type {FontWeight, TextVariant} from '@/constant/font';
import {FONTS, TEXT_STYLES} from '@/constant/font';

export default function AppText({
  variant = 'body',
  color = 'text',
  weight = TEXT_STYLES[variant].weight,
  ...textProps
}: TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
}): ReactElement {
  return (
    <StyledText
      $variant={variant}
      $color={color}
      $weight={weight}
      {...textProps}
    />
  );
}

const StyledText = styled.Text<{
  $variant: TextVariant;
  $color: ColorName;
  $weight: FontWeight;
}>`
  flex-shrink: 1;
  color: ${({theme, $color}) => theme.colors[$color]};
  font-family: ${({$weight}) => FONTS[$weight]};
  font-size: ${({$variant}) => TEXT_STYLES[$variant].size}px;
  line-height: ${({$variant}) => TEXT_STYLES[$variant].lineHeight}px;
`;
