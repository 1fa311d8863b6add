import type {SymbolLayerSpecification} from '@maplibre/maplibre-react-native';

import {
  type Expression,
  hasClass,
  hasGeometry,
  interpolateByZoom,
  selectSourceLayer,
} from './expressions';
import type {MapPalette} from './palette';

type LabelLayout = SymbolLayerSpecification['layout'];

const LATIN_NAME: Expression = [
  'coalesce',
  ['get', 'name:latin'],
  ['get', 'name_en'],
  ['get', 'name'],
];

const POINT_LAYOUT: LabelLayout = {
  'text-field': LATIN_NAME,
  'text-font': ['Noto Sans Regular'],
  'text-max-width': 7,
  'text-size': 11,
};

const LINE_LAYOUT: LabelLayout = {
  ...POINT_LAYOUT,
  'symbol-placement': 'line',
  // The default of 250 exceeds the window, which would often show no name.
  'symbol-spacing': 160,
  'text-max-angle': 30,
};

const PLACE_LAYOUT: LabelLayout = {
  ...POINT_LAYOUT,
  'symbol-sort-key': ['coalesce', ['get', 'rank'], 99],
  'text-padding': 5,
};

/** In ascending priority: a later layer wins a collision. */
export function createLabelLayers({
  label,
}: MapPalette): SymbolLayerSpecification[] {
  function createPaint(color: string): SymbolLayerSpecification['paint'] {
    return {
      'text-color': color,
      'text-halo-color': label.halo,
      'text-halo-width': 1.2,
    };
  }

  return [
    {
      id: 'label-park',
      type: 'symbol',
      ...selectSourceLayer('poi'),
      minzoom: 14,
      filter: hasClass('park'),
      layout: POINT_LAYOUT,
      paint: createPaint(label.park),
    },
    {
      id: 'label-waterway',
      type: 'symbol',
      ...selectSourceLayer('waterway'),
      minzoom: 11,
      layout: {...LINE_LAYOUT, 'text-letter-spacing': 0.08},
      paint: createPaint(label.water),
    },
    {
      id: 'label-water-line',
      type: 'symbol',
      ...selectSourceLayer('water_name'),
      filter: hasGeometry('LineString'),
      layout: {...LINE_LAYOUT, 'text-letter-spacing': 0.08},
      paint: createPaint(label.water),
    },
    {
      id: 'label-water-point',
      type: 'symbol',
      ...selectSourceLayer('water_name'),
      filter: hasGeometry('Point'),
      layout: {...POINT_LAYOUT, 'text-letter-spacing': 0.08},
      paint: createPaint(label.water),
    },
    {
      id: 'label-road',
      type: 'symbol',
      ...selectSourceLayer('transportation_name'),
      minzoom: 11,
      filter: [
        '>=',
        ['zoom'],
        [
          'match',
          ['get', 'class'],
          ['motorway', 'trunk'],
          11,
          ['primary', 'secondary'],
          12,
          'tertiary',
          13,
          'minor',
          14,
          16,
        ],
      ],
      layout: {
        ...LINE_LAYOUT,
        // Many motorways have a number but no name.
        'text-field': ['coalesce', LATIN_NAME, ['get', 'ref']],
        'text-size': interpolateByZoom([13, 10], [14, 11], [17, 13]),
      },
      paint: createPaint(label.road),
    },
    {
      id: 'label-locality',
      type: 'symbol',
      ...selectSourceLayer('place'),
      minzoom: 10,
      maxzoom: 15,
      filter: hasClass(
        'village',
        'hamlet',
        'suburb',
        'quarter',
        'neighbourhood',
        'island',
      ),
      layout: PLACE_LAYOUT,
      paint: createPaint(label.place),
    },
    {
      id: 'label-town',
      type: 'symbol',
      ...selectSourceLayer('place'),
      minzoom: 7,
      maxzoom: 14,
      filter: hasClass('town'),
      layout: {
        ...PLACE_LAYOUT,
        'text-size': interpolateByZoom([7, 11], [12, 13]),
      },
      paint: createPaint(label.place),
    },
    {
      id: 'label-city',
      type: 'symbol',
      ...selectSourceLayer('place'),
      minzoom: 3,
      maxzoom: 13,
      filter: hasClass('city'),
      layout: {
        ...PLACE_LAYOUT,
        'text-size': interpolateByZoom([4, 11], [11, 15]),
      },
      paint: createPaint(label.place),
    },
    {
      id: 'label-country',
      type: 'symbol',
      ...selectSourceLayer('place'),
      maxzoom: 6,
      filter: hasClass('country'),
      layout: {
        ...PLACE_LAYOUT,
        'text-letter-spacing': 0.08,
        'text-size': interpolateByZoom([2, 10], [5, 12]),
        'text-transform': 'uppercase',
      },
      paint: createPaint(label.place),
    },
  ];
}
