import {createTileServer} from './createTileServer';
import {
  TILE_SERVER_HOST,
  TILE_SERVER_ORIGIN,
  TILE_SERVER_PORT,
} from './environment';

createTileServer()
  .on('error', (error: NodeJS.ErrnoException) => {
    const reason =
      error.code === 'EADDRINUSE'
        ? `port ${TILE_SERVER_PORT} is already in use`
        : error.message;
    console.error(`Tile server cannot start: ${reason}.`);
    process.exitCode = 1;
  })
  .listen(TILE_SERVER_PORT, TILE_SERVER_HOST, () => {
    console.log(`Tile server: ${TILE_SERVER_ORIGIN}`);
  });
