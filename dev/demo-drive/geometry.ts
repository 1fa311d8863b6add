import CheapRuler from 'cheap-ruler';

import {getAngleDifference} from '@/domain/math';

export type Coordinate = [lon: number, lat: number];

const ASTANA_LATITUDE = 51.15;

export const ruler = new CheapRuler(ASTANA_LATITUDE, 'meters');

/** From 0 to 180 degrees. */
export function getAngleBetween(firstDeg: number, secondDeg: number): number {
  return Math.abs(getAngleDifference(firstDeg, secondDeg));
}
