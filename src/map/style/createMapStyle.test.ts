import {
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import type {StyleSpecification} from '@maplibre/maplibre-react-native';

import type {MapConfiguration} from '@/models/Configuration';

import {type MapStyleOptions, createMapStyle} from './createMapStyle';
import {MAP_PALETTES} from './palette';

const CONFIGURATION: MapConfiguration = {
  sourceUrls: {
    normal: 'https://tiles.test/normal.json',
    terrain: 'https://tiles.test/terrain.json',
    satellite: 'https://tiles.test/satellite/{z}/{x}/{y}.jpg',
    traffic: 'https://tiles.test/traffic/{z}/{x}/{y}.png',
  },
  glyphsUrl: 'https://tiles.test/fonts/{fontstack}/{range}.pbf',
  attribution: '© OpenStreetMap',
};
const BASE_LAYERS = ['normal', 'terrain', 'satellite'] as const;

function createStyle(options: Partial<MapStyleOptions> = {}) {
  return createMapStyle({
    configuration: CONFIGURATION,
    baseLayer: 'normal',
    traffic: false,
    colorScheme: 'light',
    ...options,
  });
}

function createConfiguration(
  sourceUrls: Partial<MapConfiguration['sourceUrls']>,
): MapConfiguration {
  return {
    ...CONFIGURATION,
    sourceUrls: {...CONFIGURATION.sourceUrls, ...sourceUrls},
  };
}

function findLineLayerIds(
  style: StyleSpecification,
  sourceLayer: string,
  zoom: number,
  properties: Record<string, string | number>,
) {
  return style.layers
    .filter(
      layer =>
        layer.type === 'line' &&
        layer['source-layer'] === sourceLayer &&
        (layer.minzoom ?? 0) <= zoom &&
        featureFilter(layer.filter, layer.id).filter(
          {zoom},
          {type: 'LineString', properties},
        ),
    )
    .map(layer => layer.id);
}

describe.each(BASE_LAYERS)('the %s base layer', baseLayer => {
  test.each([
    ['light', false],
    ['light', true],
    ['dark', false],
    ['dark', true],
  ] as const)('is valid in %s with traffic %s', (colorScheme, traffic) => {
    expect(
      validateStyleMin(createStyle({baseLayer, colorScheme, traffic})),
    ).toEqual([]);
  });

  test.each(Object.keys(CONFIGURATION.sourceUrls))(
    'is valid without a URL for %s',
    sourceId => {
      const configuration = createConfiguration({[sourceId]: null});
      const style = createStyle({configuration, baseLayer, traffic: true});

      expect(style.sources).not.toHaveProperty(sourceId);
      expect(validateStyleMin(style)).toEqual([]);
    },
  );

  test('draws labels above every raster', () => {
    const types = createStyle({baseLayer, traffic: true}).layers.map(
      layer => layer.type,
    );

    expect(types.indexOf('symbol')).toBeGreaterThan(
      types.lastIndexOf('raster'),
    );
  });
});

describe('sources', () => {
  test('omits the sources that are not in use', () => {
    expect(Object.keys(createStyle().sources)).toEqual(['normal']);
  });

  test('treats a raster URL with {z} as a tile template', () => {
    expect(createStyle({baseLayer: 'satellite'}).sources.satellite).toEqual({
      type: 'raster',
      tileSize: 256,
      tiles: [CONFIGURATION.sourceUrls.satellite],
    });
  });

  test('treats any other raster URL as TileJSON', () => {
    expect(createStyle({baseLayer: 'terrain'}).sources.terrain).toEqual({
      type: 'raster',
      tileSize: 256,
      url: CONFIGURATION.sourceUrls.terrain,
    });
  });

  test('omits labels without a glyphs URL', () => {
    const style = createStyle({
      configuration: {...CONFIGURATION, glyphsUrl: null},
    });

    expect(style).not.toHaveProperty('glyphs');
    expect(style.layers.map(layer => layer.type)).not.toContain('symbol');
  });
});

describe('roads', () => {
  const amber = MAP_PALETTES.light.mainRoad.fill;

  test('draws tunnels under and bridges over surface roads', () => {
    const layerIds = createStyle().layers.map(layer => layer.id);

    expect(layerIds.filter(id => /^road-.*-fill$/.test(id))).toEqual([
      'road-tunnel-fill',
      'road-surface-fill',
      'road-bridge-fill',
    ]);
  });

  test.each([
    [{}, 'surface'],
    [{brunnel: 'ford'}, 'surface'],
    [{brunnel: 'tunnel'}, 'tunnel'],
    [{brunnel: 'bridge'}, 'bridge'],
  ])('draws a road with %j only at the %s level', (properties, level) => {
    expect(
      findLineLayerIds(createStyle(), 'transportation', 14, {
        class: 'primary',
        ...properties,
      }),
    ).toEqual([`road-${level}-casing`, `road-${level}-fill`]);
  });

  test('has no amber roads under traffic', () => {
    expect(JSON.stringify(createStyle({traffic: true}))).not.toContain(amber);
  });

  test('keeps amber roads when traffic has no source', () => {
    const configuration = createConfiguration({traffic: null});

    expect(
      JSON.stringify(createStyle({configuration, traffic: true})),
    ).toContain(amber);
  });
});

describe('boundaries at zoom 2', () => {
  test.each([
    [{admin_level: 2}, ['boundary-country']],
    [{admin_level: 2, disputed: 1}, ['boundary-state-or-disputed']],
    [{admin_level: 2, maritime: 1}, []],
    [{admin_level: 4}, []],
  ])('draws %j with the layers %j', (properties, expectedLayerIds) => {
    expect(findLineLayerIds(createStyle(), 'boundary', 2, properties)).toEqual(
      expectedLayerIds,
    );
  });
});
