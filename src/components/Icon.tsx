import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {memo} from 'react';
import {useTheme} from 'styled-components/native';

import type {ColorName} from '@/constant/color';

function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}): ReactElement {
  const {colors} = useTheme();
  return <Glyph color={colors[color]} size={size} />;
}

export default memo(Icon);
