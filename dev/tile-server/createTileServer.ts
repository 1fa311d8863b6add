import {type Server, createServer} from 'node:http';
import path from 'node:path';

import express, {type RequestHandler, type Response} from 'express';
import type {TileCoord} from 'geojson-vt';

import type {MapSourceId} from '@/models/Configuration';

import {createDemoDrive} from '../demo-drive/createDemoDrive';
import {TILE_FAULTS, type TileFault} from './environment';
import {readOsmFeatures} from './osmFeatures';
import {renderSatelliteTile} from './raster/satellite';
import {renderTerrainTile} from './raster/terrain';
import {renderTrafficTile} from './raster/traffic';
import {
  MAX_INDEX_ZOOM,
  type Tile,
  createTileIndex,
  encodeVectorTile,
  getTile,
} from './vectorTiles';

interface TileSource {
  extension: string;
  maxZoom: number;
  renderTile(tile: Tile): Buffer;
}

const TILE_SOURCES: Record<MapSourceId, TileSource> = {
  // Hosted OpenMapTiles sources also end at zoom 14.
  normal: {extension: 'pbf', maxZoom: 14, renderTile: encodeVectorTile},
  terrain: {
    extension: 'jpg',
    maxZoom: MAX_INDEX_ZOOM,
    renderTile: renderTerrainTile,
  },
  satellite: {
    extension: 'jpg',
    maxZoom: MAX_INDEX_ZOOM,
    renderTile: renderSatelliteTile,
  },
  traffic: {
    extension: 'png',
    maxZoom: MAX_INDEX_ZOOM,
    renderTile: renderTrafficTile,
  },
};

const FONT_DIRECTORY = path.join(
  path.dirname(require.resolve('tileserver-gl-styles/package.json')),
  'fonts',
);

const FAULT_HANDLERS: Record<TileFault, (response: Response) => void> = {
  refused: response => response.sendStatus(403),
  unauthorized: response => response.sendStatus(401),
  'not-found': response => response.sendStatus(404),
  'rate-limited': response => response.sendStatus(429),
  'server-error': response => response.sendStatus(500),
  hang: () => {},
  garbage: response => response.send('<html>Sign in to this network</html>'),
};

const allowAnyOrigin: RequestHandler = (_request, response, next) => {
  response.set('Access-Control-Allow-Origin', '*');
  next();
};

const injectFault: RequestHandler = (request, response, next) => {
  const fault = TILE_FAULTS.find(value => value === request.query.key);
  if (fault === undefined) {
    next();
  } else {
    FAULT_HANDLERS[fault](response);
  }
};

function isTileInRange({z, x, y}: TileCoord, maxZoom: number): boolean {
  return z <= maxZoom && x < 2 ** z && y < 2 ** z;
}

/** Returns a server that is not listening yet. */
export function createTileServer(): Server {
  const osmFeatures = readOsmFeatures();
  const tileIndex = createTileIndex(osmFeatures);
  const demoDrive = createDemoDrive(osmFeatures);

  const app = express();
  app.use(allowAnyOrigin, injectFault);
  app.use('/fonts', express.static(FONT_DIRECTORY));
  app.get('/demo-drive.json', (_request, response) => response.json(demoDrive));

  for (const [sourceId, source] of Object.entries(TILE_SOURCES)) {
    const {extension, maxZoom, renderTile} = source;

    app.get(`/${sourceId}.json`, (request, response) => {
      const origin = `http://${request.get('host')}`;
      response.json({
        tilejson: '2.2.0',
        tiles: [`${origin}/${sourceId}/{z}/{x}/{y}.${extension}`],
        minzoom: 0,
        maxzoom: maxZoom,
        attribution: '© OpenStreetMap contributors',
      });
    });

    const tilePath = `/${sourceId}/:z(\\d+)/:x(\\d+)/:y(\\d+).${extension}`;
    app.get(tilePath, ({params}, response) => {
      const coordinate = {
        z: Number(params.z),
        x: Number(params.x),
        y: Number(params.y),
      };
      if (isTileInRange(coordinate, maxZoom)) {
        response
          .type(extension)
          .send(renderTile(getTile(tileIndex, coordinate)));
      } else {
        response.sendStatus(404);
      }
    });
  }
  return createServer(app);
}
