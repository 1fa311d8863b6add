import type {Canvas, SKRSContext2D} from '@napi-rs/canvas';

import {TILE_EXTENT, type Tile} from '../vectorTiles';
import {
  createTileContext,
  fillFeatures,
  getTileWidthM,
  selectFeatures,
  strokeFeatures,
} from './drawing';
import {pickByHash} from './noise';
import {
  createGrainTexture,
  createTreePattern,
  createTreeTexture,
} from './satelliteTextures';

const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];

const ROAD_SURFACES = [
  {classNames: ['path', 'track'], color: '#938C79', widthM: 2},
  {classNames: ['rail'], color: '#574F47', widthM: 4},
  {classNames: ['service'], color: '#62625F', widthM: 4.5},
  {classNames: ['minor', 'tertiary'], color: '#555658', widthM: 8},
  // The curb, which the asphalt then covers except at the edges.
  {classNames: MAIN_ROAD_CLASSES, color: '#8B887E', widthM: 16},
  {classNames: MAIN_ROAD_CLASSES, color: '#47484C', widthM: 13.5},
];

const ROOF_COLORS = [
  '#A9A69E',
  '#8E8D8A',
  '#C3C0B8',
  '#77797C',
  '#8C6857',
  '#6C7D87',
];
const MIN_LANE_MARKING_ZOOM = 16;

const SPARSE_TREES = createTreeTexture(70);
const DENSE_TREES = createTreeTexture(520);

function convertMetersToTileUnits(lengthM: number, tile: Tile): number {
  return (lengthM * TILE_EXTENT) / getTileWidthM(tile.z);
}

function drawLand(context: SKRSContext2D, tile: Tile): void {
  for (const style of [
    '#69684F',
    createTreePattern(context, SPARSE_TREES, tile),
  ]) {
    context.fillStyle = style;
    context.fillRect(0, 0, TILE_EXTENT, TILE_EXTENT);
  }
  const vegetation = selectFeatures(tile, 'landcover');
  fillFeatures(context, vegetation, '#4A6136');
  fillFeatures(
    context,
    vegetation,
    createTreePattern(context, DENSE_TREES, tile),
  );
  fillFeatures(context, selectFeatures(tile, 'landuse'), '#52713F');
}

function drawWater(context: SKRSContext2D, tile: Tile): void {
  const color = '#1D3D47';
  strokeFeatures(
    context,
    selectFeatures(tile, 'waterway'),
    color,
    convertMetersToTileUnits(6, tile),
  );
  fillFeatures(context, selectFeatures(tile, 'water'), color);
}

function drawRoads(context: SKRSContext2D, tile: Tile): void {
  const meter = convertMetersToTileUnits(1, tile);
  for (const {classNames, color, widthM} of ROAD_SURFACES) {
    const roads = selectFeatures(tile, 'transportation', classNames);
    strokeFeatures(context, roads, color, widthM * meter);
  }
  if (tile.z >= MIN_LANE_MARKING_ZOOM) {
    const roads = selectFeatures(tile, 'transportation', MAIN_ROAD_CLASSES);
    context.save();
    context.setLineDash([3 * meter, 6 * meter]);
    strokeFeatures(context, roads, '#D8D8D0A0', 0.35 * meter);
    context.restore();
  }
}

function drawBuildings(context: SKRSContext2D, tile: Tile): void {
  const meter = convertMetersToTileUnits(1, tile);
  const buildings = selectFeatures(tile, 'building');
  for (const shadowLengthM of [2, 4]) {
    context.save();
    context.translate(shadowLengthM * meter, shadowLengthM * meter);
    fillFeatures(context, buildings, '#0D121860');
    context.restore();
  }
  for (const building of buildings) {
    fillFeatures(
      context,
      [building],
      pickByHash(ROOF_COLORS, Number(building.id)),
    );
  }
  strokeFeatures(context, buildings, '#FFFFFF38', 0.7 * meter);
}

function blendGrain(
  context: SKRSContext2D,
  grain: Canvas,
  opacity: number,
): void {
  context.save();
  context.globalCompositeOperation = 'overlay';
  context.globalAlpha = opacity;
  context.drawImage(grain, 0, 0, TILE_EXTENT, TILE_EXTENT);
  context.restore();
}

/** Draws an imitation of aerial imagery from the real geometry. */
export function renderSatelliteTile(tile: Tile): Buffer {
  const context = createTileContext();
  const grain = createGrainTexture(tile);
  drawLand(context, tile);
  blendGrain(context, grain, 0.8);
  drawWater(context, tile);
  drawRoads(context, tile);
  drawBuildings(context, tile);
  blendGrain(context, grain, 0.35);
  return context.canvas.encodeSync('jpeg', 85);
}
