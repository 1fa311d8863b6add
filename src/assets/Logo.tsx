import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

export default function Logo({size}: {size: number}): ReactElement {
  const {marker, white} = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={14} fill={marker} />
      <Circle
        cx={24}
        cy={24}
        r={14.5}
        fill="none"
        stroke={white}
        strokeWidth={3}
      />
      <Path
        d="M24 15.5l6 14.5-6-3.2-6 3.2z"
        fill={white}
        stroke={white}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
