import {TILE_EXTENT, type Tile} from '../vectorTiles';
import {
  RASTER_SIZE_PX,
  createTileContext,
  selectFeatures,
  strokeFeatures,
} from './drawing';
import {pickByHash} from './noise';

const ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];

const FREE_FLOW = '#2FBF63';
const SLOW = '#FF9F1C';
const CONGESTED = '#EA3D36';
const FLOW_COLORS = [
  FREE_FLOW,
  FREE_FLOW,
  FREE_FLOW,
  FREE_FLOW,
  SLOW,
  SLOW,
  CONGESTED,
];

/** Draws invented congestion on the main roads, over a transparent background. */
export function renderTrafficTile(tile: Tile): Buffer {
  const context = createTileContext();
  const widthPx = Math.max(2, 4 * 1.5 ** (tile.z - 15));
  const width = (widthPx * TILE_EXTENT) / RASTER_SIZE_PX;
  const roads = selectFeatures(tile, 'transportation', ROAD_CLASSES).filter(
    road => !road.tags?.ramp,
  );

  for (const road of roads) {
    strokeFeatures(
      context,
      [road],
      pickByHash(FLOW_COLORS, Number(road.id)),
      width,
    );
  }
  return context.canvas.encodeSync('png');
}
