import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type {ReactElement} from 'react';
import {memo} from 'react';
import {useTheme} from 'styled-components/native';

function DirectionArrow({
  size,
  isActive,
  isFilled,
}: {
  size: number;
  isActive: boolean;
  isFilled: boolean;
}): ReactElement {
  const {brand, textDisabled} = useTheme().colors;
  const color = isActive ? brand : textDisabled;
  return (
    <Navigation2 size={size} color={color} fill={isFilled ? color : 'none'} />
  );
}

export default memo(DirectionArrow);
