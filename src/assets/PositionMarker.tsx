import type {ReactElement} from 'react';
import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

function PositionMarker({
  size,
  isActive,
  hasDirection = true,
}: {
  size: number;
  isActive: boolean;
  hasDirection?: boolean;
}): ReactElement {
  const {marker, markerInactive, white} = useTheme().colors;
  const fill = isActive ? marker : markerInactive;
  return (
    <Svg width={size} height={size} viewBox="0 0 42 42">
      <Circle cx={21} cy={21} r={21} fill={fill} fillOpacity={0.2} />
      <Circle
        cx={21}
        cy={21}
        r={13}
        fill={fill}
        stroke={white}
        strokeWidth={2.4}
      />
      {hasDirection ? (
        <Path d="M21 13l5.4 13.6-5.4-3-5.4 3z" fill={white} />
      ) : (
        <Circle cx={21} cy={21} r={4} fill={white} />
      )}
    </Svg>
  );
}

export default memo(PositionMarker);
