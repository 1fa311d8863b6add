import type {Feature, Geometry, Point} from 'geojson';

import {formatLatinName} from './latinName';
import type {OsmFeature, OsmTags} from './osmFeatures';

/** OpenMapTiles attributes, plus the layer and the first zoom level that hold the feature. */
export interface TileProperties {
  layer: string;
  minZoom: number;
  class?: string;
  brunnel?: 'bridge' | 'tunnel';
  ramp?: 1;
  oneway?: 1;
  name?: string;
  'name:latin'?: string;
}

interface TagRule {
  key: string;
  values: RegExp;
  properties: TileProperties;
}

function createRule(
  key: string,
  values: string,
  layer: string,
  className: string,
  minZoom: number,
): TagRule {
  return {
    key,
    values: new RegExp(`^(${values})$`),
    properties: {layer, class: className, minZoom},
  };
}

const POINT_RULES = [
  createRule('place', 'city', 'place', 'city', 0),
  createRule('place', 'village', 'place', 'village', 10),
  createRule('place', 'suburb|neighbourhood', 'place', 'suburb', 11),
];

const LINE_RULES = [
  createRule('highway', 'motorway(_link)?', 'transportation', 'motorway', 4),
  createRule('highway', 'trunk(_link)?', 'transportation', 'trunk', 5),
  createRule('highway', 'primary(_link)?', 'transportation', 'primary', 7),
  createRule('highway', 'secondary(_link)?', 'transportation', 'secondary', 9),
  createRule('highway', 'tertiary(_link)?', 'transportation', 'tertiary', 11),
  createRule('highway', 'residential', 'transportation', 'minor', 12),
  createRule('highway', 'unclassified', 'transportation', 'minor', 12),
  createRule('highway', 'service', 'transportation', 'service', 13),
  createRule('highway', 'track', 'transportation', 'track', 13),
  createRule('highway', 'footway|path|steps', 'transportation', 'path', 13),
  createRule('highway', 'pedestrian|cycleway', 'transportation', 'path', 13),
  createRule('railway', 'rail', 'transportation', 'rail', 10),
  createRule('waterway', 'river|canal', 'waterway', 'river', 8),
  createRule('waterway', 'stream|ditch', 'waterway', 'stream', 13),
];

const POLYGON_RULES = [
  createRule('building', '.+', 'building', 'building', 13),
  createRule('waterway', 'riverbank', 'water', 'river', 6),
  createRule('natural', 'water', 'water', 'lake', 6),
  createRule('landuse', 'reservoir', 'water', 'lake', 6),
  createRule('natural', 'wood', 'landcover', 'wood', 8),
  createRule('landuse', 'forest|orchard', 'landcover', 'wood', 8),
  createRule('natural', 'wetland', 'landcover', 'wetland', 8),
  createRule('natural', 'grassland|scrub', 'landcover', 'grass', 8),
  createRule('leisure', 'park|garden|common', 'landcover', 'grass', 8),
  createRule('landuse', 'grass|village_green', 'landcover', 'grass', 11),
  createRule('landuse', 'cemetery', 'landuse', 'cemetery', 11),
  createRule('leisure', 'pitch', 'landuse', 'pitch', 14),
];

function getRules({type}: Geometry): TagRule[] {
  if (type.endsWith('Polygon')) {
    return POLYGON_RULES;
  }
  return type.endsWith('LineString') ? LINE_RULES : POINT_RULES;
}

function convertTags(tags: OsmTags): Partial<TileProperties> {
  // The English street names in the data are too long for a small map.
  const englishName = tags.highway ? undefined : tags['name:en'];
  return {
    ...(tags.bridge && {brunnel: 'bridge'}),
    ...(tags.tunnel && {brunnel: 'tunnel'}),
    ...(tags.highway?.endsWith('_link') && {ramp: 1}),
    ...(tags.oneway === 'yes' && {oneway: 1}),
    ...(tags.name && {
      name: tags.name,
      'name:latin':
        englishName ?? formatLatinName(tags['name:ru'] ?? tags.name),
    }),
  };
}

function getRingCenter(ring: number[][]): Point {
  const coordinates = [0, 1].map(
    axis => ring.reduce((sum, vertex) => sum + vertex[axis], 0) / ring.length,
  );
  return {type: 'Point', coordinates};
}

/** Returns the feature and its label feature, or nothing if the style has no use for it. */
export function convertToOpenMapTiles(
  osmFeature: OsmFeature,
): Feature<Geometry, TileProperties>[] {
  const {geometry, properties: tags} = osmFeature;
  const rule = getRules(geometry).find(({key, values}) =>
    values.test(tags[key] ?? ''),
  );
  if (rule === undefined) {
    return [];
  }

  const properties = {...rule.properties, ...convertTags(tags)};
  const features = [{...osmFeature, properties}];
  function addLabel(
    layer: string,
    labelGeometry: Geometry,
    className = properties.class,
  ): void {
    features.push({
      type: 'Feature',
      geometry: labelGeometry,
      properties: {...properties, layer, class: className, minZoom: 12},
    });
  }

  if (tags.name && tags.highway) {
    addLabel('transportation_name', geometry);
  } else if (tags.name && geometry.type === 'Polygon') {
    const center = getRingCenter(geometry.coordinates[0]);
    if (tags.leisure === 'park') {
      addLabel('poi', center, 'park');
    } else if (properties.class === 'lake') {
      addLabel('water_name', center);
    }
  }
  return features;
}
