import GeoJSONVT, {
  type LegacyFeature,
  type LegacyTile,
  type TileCoord,
} from 'geojson-vt';
import {fromGeojsonVt} from 'vt-pbf';

import {convertToOpenMapTiles} from './openMapTiles';
import type {OsmFeature} from './osmFeatures';

export const TILE_EXTENT = 4096;
export const MAX_INDEX_ZOOM = 18;

/** Feature coordinates run from 0 to `TILE_EXTENT`. */
export interface Tile extends TileCoord {
  features: LegacyFeature[];
}

export function createTileIndex(osmFeatures: OsmFeature[]): GeoJSONVT {
  return new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: osmFeatures.flatMap(convertToOpenMapTiles),
    },
    {
      extent: TILE_EXTENT,
      maxZoom: MAX_INDEX_ZOOM,
      tolerance: 1,
      generateId: true,
      // Covers the roads and shadows that reach into a raster from the adjacent tile.
      buffer: TILE_EXTENT / 8,
    },
  );
}

export function getTile(index: GeoJSONVT, {z, x, y}: TileCoord): Tile {
  const features = index.getTile(z, x, y)?.features ?? [];
  return {
    z,
    x,
    y,
    features: features.filter(({tags}) => Number(tags?.minZoom) <= z),
  };
}

export function encodeVectorTile({features}: Tile): Buffer {
  const layers: Record<string, LegacyTile> = {};
  for (const feature of features) {
    const layerName = String(feature.tags?.layer);
    layers[layerName] ??= {features: []};
    layers[layerName].features.push(feature);
  }
  return Buffer.from(fromGeojsonVt(layers, {version: 2, extent: TILE_EXTENT}));
}
