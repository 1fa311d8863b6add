import {normalizeDegrees} from '@/domain/math';

import {type Coordinate, getAngleBetween, ruler} from './geometry';

/** A corner is rounded over this distance on each side. */
const SMOOTHING_DISTANCE_M = 12;
const SMOOTHING_OFFSETS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];

/** A closed polyline with rounded corners. Distances are from its start, and wrap around. */
export class ClosedPath {
  readonly lengthM: number;
  private readonly vertices: Coordinate[];

  constructor(vertices: Coordinate[]) {
    this.vertices = vertices;
    this.lengthM = ruler.lineDistance(vertices);
  }

  getCoordinate(distanceM: number): Coordinate {
    const mean: Coordinate = [0, 0];
    for (const offset of SMOOTHING_OFFSETS) {
      const sampleDistanceM = distanceM + offset * SMOOTHING_DISTANCE_M;
      const [lon, lat] = ruler.along(
        this.vertices,
        (sampleDistanceM + this.lengthM) % this.lengthM,
      );
      mean[0] += lon / SMOOTHING_OFFSETS.length;
      mean[1] += lat / SMOOTHING_OFFSETS.length;
    }
    return mean;
  }

  getCourseDeg(distanceM: number): number {
    const bearingDeg = ruler.bearing(
      this.getCoordinate(distanceM - 2),
      this.getCoordinate(distanceM + 2),
    );
    return normalizeDegrees(bearingDeg);
  }

  /** `Infinity` on a straight. */
  getTurnRadiusM(distanceM: number): number {
    const turnDeg = getAngleBetween(
      this.getCourseDeg(distanceM - SMOOTHING_DISTANCE_M),
      this.getCourseDeg(distanceM + SMOOTHING_DISTANCE_M),
    );
    return (2 * SMOOTHING_DISTANCE_M) / ((turnDeg * Math.PI) / 180);
  }
}
