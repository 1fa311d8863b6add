import type {LayerSpecification} from '@maplibre/maplibre-react-native';

import {
  type Expression,
  interpolateByZoom,
  selectSourceLayer,
} from './expressions';
import type {MapPalette} from './palette';

const COUNTRY_ADMIN_LEVEL = 2;
const STATE_ADMIN_LEVEL = 4;

function isLandBoundary(adminLevel: number): Expression {
  return [
    'all',
    ['==', ['get', 'admin_level'], adminLevel],
    ['!=', ['get', 'maritime'], 1],
  ];
}

export function createBoundaryLayers(
  palette: MapPalette,
): LayerSpecification[] {
  const isDisputed: Expression = ['==', ['get', 'disputed'], 1];
  const isCountryBoundary = isLandBoundary(COUNTRY_ADMIN_LEVEL);

  return [
    {
      id: 'boundary-state-or-disputed',
      type: 'line',
      ...selectSourceLayer('boundary'),
      filter: [
        'any',
        ['all', isLandBoundary(STATE_ADMIN_LEVEL), ['>=', ['zoom'], 4]],
        ['all', isCountryBoundary, isDisputed],
      ],
      paint: {
        'line-color': palette.boundary,
        'line-dasharray': [3, 2],
        'line-width': interpolateByZoom([4, 0.6], [12, 1.2]),
      },
    },
    {
      id: 'boundary-country',
      type: 'line',
      ...selectSourceLayer('boundary'),
      filter: ['all', isCountryBoundary, ['!', isDisputed]],
      layout: {'line-join': 'round'},
      paint: {
        'line-color': palette.boundary,
        'line-width': interpolateByZoom([2, 0.7], [12, 2]),
      },
    },
  ];
}
