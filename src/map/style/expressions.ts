import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

import type {MapSourceId} from '@/models/Configuration';

export type Expression = ExpressionSpecification;
export type ZoomStop = [zoom: number, value: number | Expression];

/** Selects a layer of the OpenMapTiles schema. */
export function selectSourceLayer(name: string): {
  source: MapSourceId;
  'source-layer': string;
} {
  return {source: 'normal', 'source-layer': name};
}

export function hasClass(...classNames: string[]): Expression {
  return ['match', ['get', 'class'], classNames, true, false];
}

export function hasGeometry(
  type: 'Point' | 'LineString' | 'Polygon',
): Expression {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

export function interpolateByZoom(...stops: ZoomStop[]): Expression {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}
