import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {contentSizeAtom} from '@/atoms/windowFrame';

/** Marks a map without current tiles. Cached tiles remain visible through it. */
export default function MapGrid(): ReactElement {
  const {colors} = useTheme();
  // On Android, a Rect with a percentage size does not follow a resize.
  const size = useAtomValue(contentSizeAtom);
  return (
    <Svg style={StyleSheet.absoluteFill} {...size}>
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
      <Rect {...size} fill="url(#grid)" />
    </Svg>
  );
}
