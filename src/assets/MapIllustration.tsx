import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

import type {IllustrationPalette} from './illustrationPalettes';

const RIVER = 'M-20 150C30 142 52 196 104 206S176 226 214 268';
const PARKS =
  'M188 32l48-7 4 30-48 7zM24 48l32-4 3 32-31 4zM282 176l50-6v56l-47 5zM106 118l32-4v38l-26-5z';
const BUILDINGS =
  'M96 38l18-2 2 14-18 2zM122 34l18-2 2 22-17 2zM100 60l16-2 2 16-16 2zM124 63l17-2 1 10-17 2zM180 107l22-3 2 14-22 3zM183 129l22-3 2 16-22 3zM228 100l22-3 3 22-22 3zM232 130l22-3 1 9-22 3zM276 94l34-5 2 15-34 5zM279 117l18-2 2 14-18 2zM268 22l20-3 4 30-20 3zM182 172l28-4 2 14-28 4zM185 194l28-4 2 16-28 4zM238 166l20-3 4 34-20 3zM22 122l44-6 1 10-44 6z';
const STREETS =
  'M-10 28L150 6M72-10l24 170 64 10 170-26M248-10l32 260M212 84l22 166';
const MAIN_ROADS = 'M160-10v260M-10 112l340-46';
const CONTOURS =
  'M60 40c40 30 50 70 20 110M84 30c46 34 60 90 22 140M110 30c44 44 50 110 14 160M270 40c-50 10-60 50-30 76s20 50 40 70M250 30c-60 20-64 66-34 94s10 50 36 76M222 30c-50 30-54 76-28 104s8 46 28 70';
const TRAFFIC_SEGMENTS = [
  {path: 'M165 250V100M155 100v150M-10 107l158-21', color: '#2DBE68'},
  {path: 'M165 78V-10M172 93l158-21', color: '#F59E0B'},
  {path: 'M155-10v88M172 83l158-21', color: '#E5383B'},
];

/** A schematic map that fills its parent. The main road runs through its centre. */
export default function MapIllustration({
  palette,
  isCropped = false,
  hasTraffic = false,
}: {
  palette: IllustrationPalette;
  /** Shows only the centre, for a thumbnail. */
  isCropped?: boolean;
  hasTraffic?: boolean;
}): ReactElement {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox={isCropped ? '50 66 200 150' : '0 0 320 240'}
      preserveAspectRatio="xMidYMid slice">
      <Rect width={320} height={240} fill={palette.land} />
      <G fill="none" strokeLinejoin="round">
        <Path
          d={PARKS}
          fill={palette.park}
          stroke={palette.park}
          strokeWidth={12}
        />
        <Path
          d={BUILDINGS}
          fill={palette.building}
          stroke={palette.building}
          strokeWidth={3}
        />
        {palette.contour && (
          <Path d={CONTOURS} stroke={palette.contour} strokeWidth={1.5} />
        )}
        <Path d={RIVER} stroke={palette.water} strokeWidth={32} />
        <Path d={STREETS} stroke={palette.street} strokeWidth={6} />
        {palette.mainRoadCasing && (
          <Path
            d={MAIN_ROADS}
            stroke={palette.mainRoadCasing}
            strokeWidth={18}
          />
        )}
        <Path d={MAIN_ROADS} stroke={palette.mainRoad} strokeWidth={15} />
        {hasTraffic &&
          TRAFFIC_SEGMENTS.map(({path, color}) => (
            <Path key={color} d={path} stroke={color} strokeWidth={4} />
          ))}
      </G>
    </Svg>
  );
}
