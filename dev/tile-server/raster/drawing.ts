import {type SKRSContext2D, createCanvas} from '@napi-rs/canvas';
import type {LegacyFeature} from 'geojson-vt';

import {TILE_EXTENT, type Tile} from '../vectorTiles';

/** Twice the displayed size, for dense screens. */
export const RASTER_SIZE_PX = 512;

/** The length of the parallel through the fixture data. */
const WORLD_WIDTH_M = 25_140_000;

export function getTileWidthM(zoom: number): number {
  return WORLD_WIDTH_M / 2 ** zoom;
}

/** The context's coordinates run from 0 to `TILE_EXTENT`, like the features'. */
export function createTileContext(): SKRSContext2D {
  const context = createCanvas(RASTER_SIZE_PX, RASTER_SIZE_PX).getContext('2d');
  context.scale(RASTER_SIZE_PX / TILE_EXTENT, RASTER_SIZE_PX / TILE_EXTENT);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return context;
}

/** Without `classNames`, selects the whole layer. */
export function selectFeatures(
  tile: Tile,
  layer: string,
  classNames?: string[],
): LegacyFeature[] {
  return tile.features.filter(
    ({tags}) =>
      tags?.layer === layer &&
      (classNames?.includes(String(tags.class)) ?? true),
  );
}

function traceFeature(context: SKRSContext2D, feature: LegacyFeature): void {
  const isPoint = feature.type === 1;
  context.beginPath();
  for (const [start, ...vertices] of isPoint ? [] : feature.geometry) {
    context.moveTo(...start);
    vertices.forEach(vertex => context.lineTo(...vertex));
  }
}

export function fillFeatures(
  context: SKRSContext2D,
  features: LegacyFeature[],
  style: SKRSContext2D['fillStyle'],
): void {
  context.fillStyle = style;
  for (const feature of features) {
    traceFeature(context, feature);
    context.fill('evenodd');
  }
}

export function strokeFeatures(
  context: SKRSContext2D,
  features: LegacyFeature[],
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  for (const feature of features) {
    traceFeature(context, feature);
    context.stroke();
  }
}
