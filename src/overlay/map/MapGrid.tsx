import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

/** Marks a map without current tiles. Cached tiles remain visible through it. */
export default function MapGrid(): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Defs>
        <Pattern id="grid" width={24} height={24} patternUnits="userSpaceOnUse">
          <Path
            d="M0 23.5h23.5V0"
            fill="none"
            stroke={colors.text}
            strokeOpacity={0.07}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#grid)" />
    </Svg>
  );
}
