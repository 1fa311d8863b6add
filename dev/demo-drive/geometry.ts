import CheapRuler from 'cheap-ruler';

export type Coordinate = [lon: number, lat: number];

const ASTANA_LATITUDE = 51.15;

export const ruler = new CheapRuler(ASTANA_LATITUDE, 'meters');

/** From 0 to 180 degrees. */
export function getAngleBetween(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}
