import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import type {ColorName} from '@/constant/color';

import Icon from './Icon';

export default function IconTile({
  icon,
  color,
  background,
}: {
  icon: LucideIcon;
  color: ColorName;
  background: ColorName;
}): ReactElement {
  return (
    <Tile $background={background}>
      <Icon icon={icon} color={color} />
    </Tile>
  );
}

const Tile = styled.View<{$background: ColorName}>`
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: 12px;
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
