// @types/vt-pbf describes the tiles of an older geojson-vt.
declare module 'vt-pbf' {
  import type {LegacyTile} from 'geojson-vt';

  export function fromGeojsonVt(
    layers: Record<string, LegacyTile>,
    options: {version: number; extent: number},
  ): Uint8Array;
}
