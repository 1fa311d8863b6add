import type {OsmFeature} from '../tile-server/osmFeatures';
import type {Coordinate} from './geometry';
import {type Waypoint, createRoadGraph, findRoute} from './roadGraph';

const SOUTH_WEST: Coordinate = [71.4, 51.1];
const NORTH_WEST: Coordinate = [71.4, 51.11];
const NORTH_EAST: Coordinate = [71.41, 51.11];
const SOUTH_EAST: Coordinate = [71.41, 51.1];
const DETOUR: Coordinate = [71.405, 51.12];

const START: Waypoint = {coordinate: SOUTH_WEST, courseDeg: 0};
const END: Waypoint = {coordinate: SOUTH_EAST, courseDeg: 180};

function createRoad(coordinates: Coordinate[], oneway = 'no'): OsmFeature {
  return {
    type: 'Feature',
    geometry: {type: 'LineString', coordinates},
    properties: {highway: 'primary', oneway},
  };
}

function findRouteThrough(connectingRoads: OsmFeature[]) {
  const graph = createRoadGraph([
    createRoad([SOUTH_WEST, NORTH_WEST]),
    createRoad([NORTH_EAST, SOUTH_EAST]),
    ...connectingRoads,
  ]);
  return findRoute(graph, START, END);
}

describe('findRoute', () => {
  const detourRoad = createRoad([NORTH_WEST, DETOUR, NORTH_EAST]);

  test('takes the shortest road', () => {
    const directRoad = createRoad([NORTH_EAST, NORTH_WEST]);

    expect(findRouteThrough([detourRoad, directRoad])).toEqual([
      SOUTH_WEST,
      NORTH_WEST,
      NORTH_EAST,
      SOUTH_EAST,
    ]);
  });

  test('avoids an opposing one-way road', () => {
    const oneWayRoad = createRoad([NORTH_EAST, NORTH_WEST], 'yes');

    expect(findRouteThrough([detourRoad, oneWayRoad])).toContainEqual(DETOUR);
  });

  test('throws when the waypoints are not connected', () => {
    expect(() => findRouteThrough([])).toThrow('No route');
  });
});
