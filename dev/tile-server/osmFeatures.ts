import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {VectorTile} from '@mapbox/vector-tile';
import type {Feature, Geometry} from 'geojson';
import {PbfReader} from 'pbf';

export type OsmTags = Record<string, string | undefined>;
export type OsmFeature = Feature<Geometry, OsmTags>;

/** 24×24 km of Astana with raw tags. © OpenStreetMap contributors, ODbL. */
const FIXTURE_DIRECTORY = path.join(
  path.dirname(require.resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/osm-qa-astana',
);

export function readOsmFeatures(): OsmFeature[] {
  return readdirSync(FIXTURE_DIRECTORY).flatMap(fileName => {
    const [z, x, y] = path.parse(fileName).name.split('-').map(Number);
    const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
    const layer = new VectorTile(new PbfReader(bytes)).layers.osm;
    return Array.from(
      {length: layer.length},
      (_, index) => layer.feature(index).toGeoJSON(x, y, z) as OsmFeature,
    );
  });
}
