import type {
  LayerSpecification,
  RasterLayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';

import type {ColorScheme} from '@/models/ColorScheme';
import type {MapConfiguration, MapSourceId} from '@/models/Configuration';
import type {BaseLayer} from '@/models/Settings';

import {createBoundaryLayers} from './boundaryLayers';
import {createGroundLayers} from './groundLayers';
import {createLabelLayers} from './labelLayers';
import {MAP_PALETTES, type MapPalette, SATELLITE_PALETTE} from './palette';
import {createRoadLayers} from './roadLayers';

export interface MapStyleOptions {
  configuration: MapConfiguration;
  baseLayer: BaseLayer;
  traffic: boolean;
  colorScheme: ColorScheme;
}

/** In dp. A provider's 512 px tiles then display at twice the density. */
const RASTER_TILE_SIZE = 256;

/** Terrain tiles are light. The dark scheme inverts them and rotates their hues back. */
const TERRAIN_PAINT: Record<ColorScheme, RasterLayerSpecification['paint']> = {
  light: {},
  dark: {
    'raster-brightness-min': 0.62,
    'raster-brightness-max': 0.04,
    'raster-hue-rotate': 195,
    'raster-saturation': -0.15,
  },
};

function createSource(sourceId: string, url: string): SourceSpecification {
  if (sourceId === 'normal') {
    return {type: 'vector', url};
  }
  const tileLocation = url.includes('{z}') ? {tiles: [url]} : {url};
  return {type: 'raster', tileSize: RASTER_TILE_SIZE, ...tileLocation};
}

function createRasterLayer(
  sourceId: MapSourceId,
  paint: RasterLayerSpecification['paint'] = {},
): RasterLayerSpecification {
  return {id: sourceId, type: 'raster', source: sourceId, paint};
}

function selectPalette({
  configuration,
  baseLayer,
  traffic,
  colorScheme,
}: MapStyleOptions): MapPalette {
  if (baseLayer === 'satellite') {
    return SATELLITE_PALETTE;
  }
  const palette = MAP_PALETTES[colorScheme];
  const isTrafficVisible = traffic && configuration.sourceUrls.traffic !== null;
  // The light scheme's amber roads would read as congestion.
  return isTrafficVisible && colorScheme === 'light'
    ? {...palette, motorway: palette.street, mainRoad: palette.street}
    : palette;
}

function createBaseLayers(
  {baseLayer, colorScheme}: MapStyleOptions,
  palette: MapPalette,
): LayerSpecification[] {
  switch (baseLayer) {
    case 'normal':
      return [...createGroundLayers(palette), ...createRoadLayers(palette)];
    case 'terrain':
      return [
        createRasterLayer('terrain', TERRAIN_PAINT[colorScheme]),
        ...createRoadLayers(palette),
      ];
    case 'satellite':
      return [createRasterLayer('satellite')];
  }
}

/** Omits each source that has no URL or no layer, and the layers that depend on it. */
export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const {sourceUrls, glyphsUrl} = options.configuration;
  const palette = selectPalette(options);
  const layers: LayerSpecification[] = [
    {id: 'land', type: 'background', paint: {'background-color': palette.land}},
    ...createBaseLayers(options, palette),
    ...createBoundaryLayers(palette),
    ...(options.traffic ? [createRasterLayer('traffic')] : []),
    ...(glyphsUrl === null ? [] : createLabelLayers(palette)),
  ];

  const sources: StyleSpecification['sources'] = {};
  for (const [sourceId, url] of Object.entries(sourceUrls)) {
    const isUsed = layers.some(
      layer => 'source' in layer && layer.source === sourceId,
    );
    if (url !== null && isUsed) {
      sources[sourceId] = createSource(sourceId, url);
    }
  }

  return {
    version: 8,
    ...(glyphsUrl === null ? {} : {glyphs: glyphsUrl}),
    sources,
    layers: layers.filter(
      layer => !('source' in layer) || layer.source in sources,
    ),
  };
}
