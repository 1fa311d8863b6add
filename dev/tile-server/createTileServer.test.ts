import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';

import {parseConfiguration} from '@/domain/configuration';
import type {MapSourceId} from '@/models/Configuration';

import {
  TILE_SERVER_ENVIRONMENT,
  TILE_SERVER_PORT,
  type TileFault,
} from './environment';

// The tile libraries are ES modules, so the server runs under tsx, as it does in development.
const SERVER_SCRIPT = `
  const server = require('./createTileServer').createTileServer();
  server.listen(0, '127.0.0.1', () => process.send(server.address().port));
`;

let serverProcess: ChildProcess;
let port: number;

beforeAll(async () => {
  serverProcess = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', SERVER_SCRIPT],
    {cwd: __dirname, stdio: ['ignore', 'ignore', 'inherit', 'ipc']},
  );
  [port] = await once(serverProcess, 'message');
});

afterAll(() => {
  serverProcess.kill();
});

function getMapConfiguration(fault?: TileFault) {
  return parseConfiguration({...TILE_SERVER_ENVIRONMENT, MAP_API_KEY: fault})
    .map;
}

function fetchFromServer(url: string | null, options?: RequestInit) {
  return fetch(
    String(url).replace(`:${TILE_SERVER_PORT}/`, `:${port}/`),
    options,
  );
}

async function fetchTile(sourceId: MapSourceId, tilePath: string) {
  const response = await fetchFromServer(
    getMapConfiguration().sourceUrls[sourceId],
  );
  const {tiles} = await response.json();
  return fetch(tiles[0].replace('{z}/{x}/{y}', tilePath));
}

describe('tiles', () => {
  const cityCenterTilePath = '14/11442/5473';

  test('serves streets with Latin names', async () => {
    const response = await fetchTile('normal', cityCenterTilePath);

    expect(await response.text()).toContain('Respubliki Ave');
  });

  test.each([
    ['terrain', 'image/jpeg'],
    ['satellite', 'image/jpeg'],
    ['traffic', 'image/png'],
  ] as const)('serves %s as %s', async (sourceId, contentType) => {
    const response = await fetchTile(sourceId, cityCenterTilePath);

    expect(response.headers.get('content-type')).toBe(contentType);
  });

  test('serves an empty tile outside the data', async () => {
    const response = await fetchTile('normal', '14/0/0');

    expect([response.status, await response.text()]).toEqual([200, '']);
  });

  test.each(['15/0/0', '2/4/0', 'a/b/c'])(
    'answers 404 for the tile %s',
    async tilePath => {
      expect((await fetchTile('normal', tilePath)).status).toBe(404);
    },
  );
});

test('serves glyphs', async () => {
  const url = String(getMapConfiguration().glyphsUrl).replace(
    '{fontstack}/{range}',
    'Noto Sans Regular/0-255',
  );

  expect((await fetchFromServer(url)).status).toBe(200);
});

describe('faults', () => {
  function fetchWithFault(fault: TileFault, options?: RequestInit) {
    return fetchFromServer(
      getMapConfiguration(fault).sourceUrls.normal,
      options,
    );
  }

  test.each([
    ['unauthorized', 401],
    ['refused', 403],
    ['not-found', 404],
    ['rate-limited', 429],
    ['server-error', 500],
  ] as const)('answers the key "%s" with %i', async (fault, status) => {
    expect((await fetchWithFault(fault)).status).toBe(status);
  });

  test('lets another origin read a refusal', async () => {
    const {headers} = await fetchWithFault('refused');

    expect(headers.get('access-control-allow-origin')).toBe('*');
  });

  test('answers the key "garbage" with HTML', async () => {
    expect(await (await fetchWithFault('garbage')).text()).toMatch(/^<html>/);
  });

  test('does not answer the key "hang"', async () => {
    await expect(
      fetchWithFault('hang', {signal: AbortSignal.timeout(300)}),
    ).rejects.toMatchObject({name: 'TimeoutError'});
  });
});
