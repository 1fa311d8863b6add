import type {ReactElement} from 'react';
import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

function NorthIndicator(): ReactElement {
  const {background, border, north, markerInactive} = useTheme().colors;
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={11.5} fill={background} stroke={border} />
      <Path d="M12 4l3.2 8H8.8z" fill={north} />
      <Path d="M12 20l3.2-8H8.8z" fill={markerInactive} />
    </Svg>
  );
}

export default memo(NorthIndicator);
