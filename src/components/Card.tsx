import styled from 'styled-components/native';

import type {ColorName} from '@/constant/color';

const Card = styled.View<{$background?: ColorName}>`
  padding: 4px 16px;
  border-radius: 20px;
  background-color: ${({theme, $background = 'surface'}) => theme.colors[$background]};
`;

export default Card;
