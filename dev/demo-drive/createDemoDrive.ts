import type {LocationFix} from '@/models/Location';

import type {OsmFeature} from '../tile-server/osmFeatures';
import {type Waypoint, createRoadGraph, findRoute} from './roadGraph';
import {type Leg, simulateDrive} from './simulateDrive';

/** Each leg ends where the next one starts. The speeds cover every auto-zoom band. */
const LEG_STARTS: (Waypoint & Omit<Leg, 'route'>)[] = [
  // Kabanbay Batyr Avenue, before the bridge.
  {coordinate: [71.4277, 51.1514], courseDeg: 40, cruiseSpeedKmh: 72},
  // Baraev Street.
  {coordinate: [71.4365, 51.1577], courseDeg: 40, cruiseSpeedKmh: 55},
  // Taha Husein Street.
  {coordinate: [71.4444, 51.1579], courseDeg: 200, cruiseSpeedKmh: 34},
  // The junction with Tashenov Street.
  {
    coordinate: [71.4442, 51.1523],
    courseDeg: 180,
    cruiseSpeedKmh: 96,
    stopDurationS: 8,
  },
  // Sarayshyk Street.
  {coordinate: [71.437, 51.133], courseDeg: 285, cruiseSpeedKmh: 128},
  // Kabanbay Batyr Avenue.
  {coordinate: [71.417, 51.138], courseDeg: 20, cruiseSpeedKmh: 72},
];

/** A loop of about 8 km through central Astana. */
export function createDemoDrive(features: OsmFeature[]): LocationFix[] {
  const graph = createRoadGraph(features);
  const legs = LEG_STARTS.map((start, index): Leg => {
    const end = LEG_STARTS[(index + 1) % LEG_STARTS.length];
    return {...start, route: findRoute(graph, start, end)};
  });
  return simulateDrive(legs);
}
