import {
  type Canvas,
  DOMMatrix,
  ImageData,
  type SKRSContext2D,
  createCanvas,
} from '@napi-rs/canvas';

import {TILE_EXTENT, type Tile} from '../vectorTiles';
import {hashNumber, pickByHash, sampleNoise} from './noise';

/** A tree texture covers one tile of this zoom level, so it repeats without seams. */
const TREE_TEXTURE_ZOOM = 17;
const TREE_TEXTURE_SIZE_PX = 768;
const CROWN_COLORS = ['#2C4425', '#35502A', '#3D592E', '#465E31', '#2A4029'];
const GRAIN_SIZE_PX = 256;

export function createTreeTexture(treeCount: number): Canvas {
  const canvas = createCanvas(TREE_TEXTURE_SIZE_PX, TREE_TEXTURE_SIZE_PX);
  const context = canvas.getContext('2d');

  /** Repeats a circle that crosses an edge at the opposite edge. */
  function drawWrappedCircle(
    x: number,
    y: number,
    radius: number,
    color: string,
  ): void {
    const offsets = [-TREE_TEXTURE_SIZE_PX, 0, TREE_TEXTURE_SIZE_PX];
    context.fillStyle = color;
    for (const offsetX of offsets) {
      for (const offsetY of offsets) {
        context.beginPath();
        context.arc(x + offsetX, y + offsetY, radius, 0, 2 * Math.PI);
        context.fill();
      }
    }
  }

  for (let index = 0; index < treeCount; index++) {
    const x = hashNumber(index + 0.1) * TREE_TEXTURE_SIZE_PX;
    const y = hashNumber(index + 0.2) * TREE_TEXTURE_SIZE_PX;
    const radius = 7 + hashNumber(index + 0.3) * 9;
    drawWrappedCircle(x + radius / 2, y + radius / 2, radius, '#0C140C70');
    drawWrappedCircle(x, y, radius, pickByHash(CROWN_COLORS, index));
    drawWrappedCircle(
      x - radius / 4,
      y - radius / 4,
      radius * 0.6,
      '#9DB86520',
    );
  }
  return canvas;
}

export function createTreePattern(
  context: SKRSContext2D,
  texture: Canvas,
  {z, x, y}: Tile,
): SKRSContext2D['fillStyle'] {
  // More than 8 repetitions per tile would alias.
  const tilesPerTexture = Math.max(2 ** (z - TREE_TEXTURE_ZOOM), 1 / 8);
  const pattern = context.createPattern(texture, 'repeat');
  if (pattern === null) {
    throw new Error('createPattern rejected the tree texture.');
  }
  pattern.setTransform(
    new DOMMatrix()
      .translate(
        -(x % tilesPerTexture) * TILE_EXTENT,
        -(y % tilesPerTexture) * TILE_EXTENT,
      )
      .scale((tilesPerTexture * TILE_EXTENT) / TREE_TEXTURE_SIZE_PX),
  );
  return pattern;
}

/** Mid-gray noise that is continuous across tiles, for blending over flat colors. */
export function createGrainTexture(tile: Tile): Canvas {
  const pixels = new Uint8ClampedArray(GRAIN_SIZE_PX ** 2 * 4).fill(255);
  for (let index = 0; index < GRAIN_SIZE_PX ** 2; index++) {
    const x = tile.x * GRAIN_SIZE_PX + (index % GRAIN_SIZE_PX);
    const y = tile.y * GRAIN_SIZE_PX + Math.floor(index / GRAIN_SIZE_PX);
    const noise =
      sampleNoise(x / 70, y / 70) +
      0.7 * sampleNoise(x / 13, y / 13) +
      0.8 * sampleNoise(x / 2, y / 2);
    pixels.fill(128 + 12 * noise, index * 4, index * 4 + 3);
  }
  const canvas = createCanvas(GRAIN_SIZE_PX, GRAIN_SIZE_PX);
  canvas
    .getContext('2d')
    .putImageData(new ImageData(pixels, GRAIN_SIZE_PX, GRAIN_SIZE_PX), 0, 0);
  return canvas;
}
