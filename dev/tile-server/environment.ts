// The phone's dev entry and the preview import this file, so it has no Node imports.

import type {Environment} from '@/domain/configuration';

export const TILE_SERVER_HOST = '127.0.0.1';
export const TILE_SERVER_PORT = 8090;
export const TILE_SERVER_ORIGIN = `http://${TILE_SERVER_HOST}:${TILE_SERVER_PORT}`;

/** Values of the `key` query parameter that make a request fail. */
export const TILE_FAULTS = [
  'refused',
  'unauthorized',
  'not-found',
  'rate-limited',
  'server-error',
  'hang',
  'garbage',
] as const;

export type TileFault = (typeof TILE_FAULTS)[number];

/** Setting `MAP_API_KEY` to a `TileFault` selects that fault. */
export const TILE_SERVER_ENVIRONMENT = {
  MAP_NORMAL_URL: `${TILE_SERVER_ORIGIN}/normal.json?key={key}`,
  MAP_GLYPHS_URL: `${TILE_SERVER_ORIGIN}/fonts/{fontstack}/{range}.pbf?key={key}`,
  MAP_TERRAIN_URL: `${TILE_SERVER_ORIGIN}/terrain.json?key={key}`,
  MAP_SATELLITE_URL: `${TILE_SERVER_ORIGIN}/satellite.json?key={key}`,
  MAP_TRAFFIC_URL: `${TILE_SERVER_ORIGIN}/traffic.json?key={key}`,
} satisfies Environment;

/** A JSON array of `LocationFix`, one per second from `time` 0. The first fix follows the last. */
export const DEMO_DRIVE_URL = `${TILE_SERVER_ORIGIN}/demo-drive.json`;
