import {createNoise2D} from 'simplex-noise';

/** A repeatable pseudo-random value in [0, 1), so that tiles match across edges and runs. */
export function hashNumber(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

export function pickByHash<Item>(items: Item[], seed: number): Item {
  return items[Math.floor(hashNumber(seed) * items.length)];
}

let nextSeed = 1;

/** Smooth noise in [-1, 1] with a wavelength of about 1. */
export const sampleNoise = createNoise2D(() => hashNumber(nextSeed++));
