import type {
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';

import {
  type Expression,
  type ZoomStop,
  hasClass,
  hasGeometry,
  interpolateByZoom,
  selectSourceLayer,
} from './expressions';
import type {CasedColors, MapPalette} from './palette';

type RoadLevel = 'tunnel' | 'surface' | 'bridge';
type RoadPart = keyof CasedColors;
type RoadValues<Value> = [
  motorway: Value,
  main: Value,
  tertiary: Value,
  minor: Value,
  service: Value,
];

/** Fill widths in dp. A width of 0 hides the class, casing included. */
const ROAD_WIDTHS: [zoom: number, widths: RoadValues<number>][] = [
  [4, [0.4, 0, 0, 0, 0]],
  [7, [1, 0.4, 0, 0, 0]],
  [10, [2, 1.1, 0, 0, 0]],
  [12, [3, 2.2, 1.2, 0.4, 0]],
  [13, [4, 3, 2, 1, 0]],
  [14, [6.5, 5.5, 3.6, 2.4, 0.8]],
  [15, [11, 9.5, 6.5, 4.5, 1.6]],
  [16, [19, 17, 12, 9, 3.4]],
  [17, [30, 28, 18, 14, 6]],
  [19, [72, 66, 46, 36, 18]],
];
const RAMP_WIDTH_RATIO = 0.6;
/** Both sides together, in dp. */
const MAX_CASING_WIDTH = 1.6;

const LEVEL_FILTERS: Record<RoadLevel, Expression> = {
  tunnel: ['==', ['get', 'brunnel'], 'tunnel'],
  surface: ['match', ['get', 'brunnel'], ['tunnel', 'bridge'], false, true],
  bridge: ['==', ['get', 'brunnel'], 'bridge'],
};
const IS_RAMP: Expression = ['==', ['get', 'ramp'], 1];
const IS_ROAD = hasClass(
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'minor',
  'service',
  'busway',
  'raceway',
);

function matchRoadClass(values: number[] | string[]): Expression {
  const [motorway, main, tertiary, minor, service] = values;
  return [
    'match',
    ['get', 'class'],
    ['motorway', 'trunk'],
    motorway,
    ['primary', 'secondary'],
    main,
    'tertiary',
    tertiary,
    'minor',
    minor,
    service,
  ];
}

/** A thin road gets a proportionally thin casing, which would otherwise dominate it. */
function addCasingWidth(fillWidth: number): number {
  return fillWidth + Math.min(fillWidth * 0.7, MAX_CASING_WIDTH);
}

function createRoadWidth(part: RoadPart): Expression {
  function matchWidth(fillWidths: number[]): Expression {
    return matchRoadClass(
      part === 'casing' ? fillWidths.map(addCasingWidth) : fillWidths,
    );
  }

  const stops = ROAD_WIDTHS.map(([zoom, widths]): ZoomStop => {
    const rampWidths = widths.map(width => width * RAMP_WIDTH_RATIO);
    return [
      zoom,
      ['case', IS_RAMP, matchWidth(rampWidths), matchWidth(widths)],
    ];
  });
  return interpolateByZoom(...stops);
}

function createRoadLayer(
  palette: MapPalette,
  level: RoadLevel,
  part: RoadPart,
): LineLayerSpecification {
  const {motorway, mainRoad, street, serviceRoad} = palette;
  const colors: RoadValues<CasedColors> = [
    motorway,
    mainRoad,
    street,
    street,
    serviceRoad,
  ];
  // A round cap on a bridge's casing would draw an arc across the adjoining road.
  const hasButtCap =
    level === 'tunnel' || (level === 'bridge' && part === 'casing');

  return {
    id: `road-${level}-${part}`,
    type: 'line',
    ...selectSourceLayer('transportation'),
    filter: ['all', hasGeometry('LineString'), IS_ROAD, LEVEL_FILTERS[level]],
    layout: {
      'line-cap': hasButtCap ? 'butt' : 'round',
      'line-join': 'round',
      'line-sort-key': matchRoadClass([5, 4, 3, 2, 1]),
    },
    paint: {
      'line-color': matchRoadClass(colors.map(color => color[part])),
      'line-opacity': level === 'tunnel' ? 0.5 : 1,
      'line-width': createRoadWidth(part),
    },
  };
}

export function createRoadLayers(palette: MapPalette): LayerSpecification[] {
  return [
    createRoadLayer(palette, 'tunnel', 'casing'),
    createRoadLayer(palette, 'tunnel', 'fill'),
    {
      id: 'ferry',
      type: 'line',
      ...selectSourceLayer('transportation'),
      minzoom: 9,
      filter: hasClass('ferry'),
      paint: {
        'line-color': palette.label.water,
        'line-dasharray': [4, 3],
        'line-opacity': 0.5,
      },
    },
    {
      id: 'pier',
      type: 'line',
      ...selectSourceLayer('transportation'),
      filter: hasClass('pier'),
      paint: {
        'line-color': palette.land,
        'line-width': interpolateByZoom([13, 1], [17, 6], [19, 18]),
      },
    },
    {
      id: 'path',
      type: 'line',
      ...selectSourceLayer('transportation'),
      minzoom: 13,
      filter: ['all', hasGeometry('LineString'), hasClass('path', 'track')],
      layout: {'line-join': 'round'},
      paint: {
        'line-color': palette.path,
        'line-dasharray': [2, 1.5],
        // Faint at driving zoom levels, where sidewalks would clutter the streets.
        'line-opacity': interpolateByZoom([13, 0.25], [16, 1]),
        'line-width': interpolateByZoom(
          [13, 0.6],
          [15, 1],
          [16, 1.4],
          [17, 2],
          [19, 3],
        ),
      },
    },
    createRoadLayer(palette, 'surface', 'casing'),
    createRoadLayer(palette, 'surface', 'fill'),
    {
      id: 'rail',
      type: 'line',
      ...selectSourceLayer('transportation'),
      minzoom: 10,
      filter: ['all', hasClass('rail', 'transit'), ['!', LEVEL_FILTERS.tunnel]],
      paint: {
        'line-color': palette.rail,
        'line-width': interpolateByZoom([17, 1], [19, 3]),
      },
    },
    createRoadLayer(palette, 'bridge', 'casing'),
    createRoadLayer(palette, 'bridge', 'fill'),
  ];
}
