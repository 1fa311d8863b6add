import {ImageData} from '@napi-rs/canvas';

import {TILE_EXTENT, type Tile} from '../vectorTiles';
import {
  RASTER_SIZE_PX,
  createTileContext,
  fillFeatures,
  getTileWidthM,
  selectFeatures,
  strokeFeatures,
} from './drawing';
import {sampleNoise} from './noise';

const LOWLAND_RGB = [208, 228, 186];
const HIGHLAND_RGB = [243, 234, 205];
const CONTOUR_RGB = [150, 128, 84];

const MAX_ELEVATION_M = 100;
/** Lower zoom levels reuse this level's scale, because the hills would be smaller than a pixel. */
const MIN_RELIEF_ZOOM = 13;

function sampleElevationM(eastM: number, southM: number): number {
  const noise =
    0.78 * sampleNoise(eastM / 2200, southM / 2200) +
    0.19 * sampleNoise(eastM / 700, southM / 700) +
    0.03 * sampleNoise(eastM / 190, southM / 190);
  return ((noise + 1) / 2) * MAX_ELEVATION_M;
}

function interpolateLinear(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Elevation tint, contour lines and hill shading lit from the north-west. */
function renderRelief(tile: Tile): ImageData {
  const zoom = Math.max(tile.z, MIN_RELIEF_ZOOM);
  const pixelWidthM = getTileWidthM(zoom) / RASTER_SIZE_PX;
  const contourIntervalM = 2 ** (17 - zoom);
  // One extra row and column give the last pixels their slope.
  const rowLength = RASTER_SIZE_PX + 1;
  const elevations = new Float64Array(rowLength ** 2).map((_, index) =>
    sampleElevationM(
      (tile.x * RASTER_SIZE_PX + (index % rowLength)) * pixelWidthM,
      (tile.y * RASTER_SIZE_PX + Math.floor(index / rowLength)) * pixelWidthM,
    ),
  );

  const pixels = new Uint8ClampedArray(RASTER_SIZE_PX ** 2 * 4).fill(255);
  for (let pixelIndex = 0; pixelIndex < RASTER_SIZE_PX ** 2; pixelIndex++) {
    const index = pixelIndex + Math.floor(pixelIndex / RASTER_SIZE_PX);
    const elevationM = elevations[index];
    const eastRiseM = elevations[index + 1] - elevationM;
    const southRiseM = elevations[index + rowLength] - elevationM;
    const brightness = 0.98 + (0.3 * (eastRiseM + southRiseM)) / pixelWidthM;
    const contourDistancePx =
      Math.abs((elevationM % contourIntervalM) - contourIntervalM / 2) /
      Math.sqrt(eastRiseM ** 2 + southRiseM ** 2);
    const contourOpacity = 0.4 * Math.max(0, 1.3 - contourDistancePx);

    for (let channel = 0; channel < 3; channel++) {
      const tint = interpolateLinear(
        LOWLAND_RGB[channel],
        HIGHLAND_RGB[channel],
        elevationM / MAX_ELEVATION_M,
      );
      pixels[pixelIndex * 4 + channel] = interpolateLinear(
        tint * brightness,
        CONTOUR_RGB[channel],
        contourOpacity,
      );
    }
  }
  return new ImageData(pixels, RASTER_SIZE_PX, RASTER_SIZE_PX);
}

/** Draws invented hills under the real vegetation, buildings and water. */
export function renderTerrainTile(tile: Tile): Buffer {
  const context = createTileContext();
  context.putImageData(renderRelief(tile), 0, 0);
  fillFeatures(context, selectFeatures(tile, 'landcover'), '#6FB25A40');
  fillFeatures(context, selectFeatures(tile, 'building'), '#8A7F6A30');
  strokeFeatures(
    context,
    selectFeatures(tile, 'waterway'),
    '#9CCBF0',
    TILE_EXTENT / 160,
  );
  fillFeatures(context, selectFeatures(tile, 'water'), '#9CCBF0');
  return context.canvas.encodeSync('jpeg', 90);
}
