import createGraph, {type Graph, type Link} from 'ngraph.graph';
import {aStar} from 'ngraph.path';

import type {OsmFeature} from '../tile-server/osmFeatures';
import {type Coordinate, getAngleBetween, ruler} from './geometry';

/** An approximate position. `courseDeg` selects the carriageway. */
export interface Waypoint {
  coordinate: Coordinate;
  courseDeg: number;
}

type Segment = [start: Coordinate, end: Coordinate];

/** Has one link per legal direction of travel. */
export type RoadGraph = Graph<Coordinate, Segment>;

const DRIVABLE_HIGHWAY_PATTERN = /^(trunk|primary|secondary|tertiary)(_link)?$/;
const MAX_COURSE_DEVIATION_DEG = 45;

function getLines({geometry}: OsmFeature): Coordinate[][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates as Coordinate[]];
    case 'MultiLineString':
      return geometry.coordinates as Coordinate[][];
    default:
      return [];
  }
}

function addSegment(graph: RoadGraph, segment: Segment): void {
  // The data has no node ids: ways connect where their coordinates are equal.
  const [start, end] = segment.map(coordinate =>
    graph.addNode(
      coordinate.map(degrees => degrees.toFixed(6)).join(),
      coordinate,
    ),
  );
  graph.addLink(start.id, end.id, segment);
}

export function createRoadGraph(features: OsmFeature[]): RoadGraph {
  const graph: RoadGraph = createGraph();
  const roads = features.filter(({properties}) =>
    DRIVABLE_HIGHWAY_PATTERN.test(properties.highway ?? ''),
  );
  for (const road of roads) {
    const {oneway, junction} = road.properties;
    const isOneWay = oneway === 'yes' || junction === 'roundabout';
    for (const line of getLines(road)) {
      for (let index = 1; index < line.length; index++) {
        addSegment(graph, [line[index - 1], line[index]]);
        if (!isOneWay) {
          addSegment(graph, [line[index], line[index - 1]]);
        }
      }
    }
  }
  return graph;
}

function findNearestLink(
  graph: RoadGraph,
  {coordinate, courseDeg}: Waypoint,
): Link<Segment> {
  const candidates: {link: Link<Segment>; distanceM: number}[] = [];
  graph.forEachLink(link => {
    const deviationDeg = getAngleBetween(
      ruler.bearing(...link.data),
      courseDeg,
    );
    if (deviationDeg <= MAX_COURSE_DEVIATION_DEG) {
      candidates.push({
        link,
        distanceM: ruler.pointToSegmentDistance(coordinate, ...link.data),
      });
    }
  });
  if (candidates.length === 0) {
    throw new Error(`No road matches courseDeg ${courseDeg}.`);
  }
  return candidates.sort((a, b) => a.distanceM - b.distanceM)[0].link;
}

/** Returns the shortest legal route between the road positions nearest to the waypoints. */
export function findRoute(
  graph: RoadGraph,
  from: Waypoint,
  to: Waypoint,
): Coordinate[] {
  const firstLink = findNearestLink(graph, from);
  const lastLink = findNearestLink(graph, to);
  const nodes = aStar(graph, {
    oriented: true,
    distance: (start, end) => ruler.distance(start.data, end.data),
  }).find(firstLink.toId, lastLink.fromId);
  if (nodes.length === 0) {
    throw new Error(`No route from ${from.coordinate} to ${to.coordinate}.`);
  }
  return [
    ruler.pointOnLine(firstLink.data, from.coordinate).point,
    // ngraph.path lists the destination first.
    ...nodes.map(node => node.data).reverse(),
    ruler.pointOnLine(lastLink.data, to.coordinate).point,
  ];
}
