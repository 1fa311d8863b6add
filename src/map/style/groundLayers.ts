import type {LayerSpecification} from '@maplibre/maplibre-react-native';

import {
  hasClass,
  hasGeometry,
  interpolateByZoom,
  selectSourceLayer,
} from './expressions';
import type {MapPalette} from './palette';

/** Everything below the roads. A raster base layer replaces these. */
export function createGroundLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'nature-reserve',
      type: 'fill',
      ...selectSourceLayer('park'),
      filter: hasGeometry('Polygon'),
      paint: {'fill-color': palette.park, 'fill-opacity': 0.35},
    },
    {
      id: 'green-space',
      type: 'fill',
      ...selectSourceLayer('landuse'),
      filter: hasClass('cemetery', 'pitch', 'playground'),
      paint: {'fill-color': palette.park, 'fill-opacity': 0.7},
    },
    {
      id: 'vegetation',
      type: 'fill',
      ...selectSourceLayer('landcover'),
      // The schema classifies city parks as grass.
      filter: hasClass('grass', 'wood', 'wetland'),
      paint: {
        'fill-color': ['case', hasClass('wood'), palette.wood, palette.park],
        'fill-opacity': interpolateByZoom([6, 0.5], [12, 1]),
      },
    },
    {
      id: 'waterway',
      type: 'line',
      ...selectSourceLayer('waterway'),
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      layout: {'line-cap': 'round', 'line-join': 'round'},
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom(
          [6, 0.6],
          [13, 1],
          [15, 3],
          [16, 5],
          [17, 8],
          [19, 18],
        ),
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectSourceLayer('water'),
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      paint: {'fill-color': palette.water},
    },
    {
      id: 'runway',
      type: 'line',
      ...selectSourceLayer('aeroway'),
      filter: ['all', hasGeometry('LineString'), hasClass('runway')],
      paint: {
        'line-color': palette.building.casing,
        'line-width': interpolateByZoom([10, 1.5], [14, 14], [17, 100]),
      },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectSourceLayer('building'),
      minzoom: 13,
      paint: {
        'fill-color': palette.building.fill,
        'fill-outline-color': palette.building.casing,
        'fill-opacity': interpolateByZoom([13, 0], [14, 0.6], [16, 1]),
      },
    },
  ];
}
