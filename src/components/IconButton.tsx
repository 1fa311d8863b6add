import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import type {ColorName} from '@/constant/color';
import {MIN_TOUCH_TARGET} from '@/constant/layout';

import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  onPress(): void;
}): ReactElement {
  return (
    <Container aria-label={label} onPress={() => onPress()}>
      <Icon icon={icon} color={color} size={22} />
    </Container>
  );
}

const Container = styled(Touchable)`
  width: ${MIN_TOUCH_TARGET}px;
  height: ${MIN_TOUCH_TARGET}px;
  align-items: center;
  justify-content: center;
`;
