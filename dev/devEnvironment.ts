import type {Environment} from '@/domain/configuration';

import {TILE_SERVER_ENVIRONMENT} from './tile-server/environment';

export const DEV_ENVIRONMENT: Environment = {
  ...TILE_SERVER_ENVIRONMENT,
  CHECKOUT_URL: 'https://shop.example/porthole',
  SUPPORT_EMAIL: 'support@porthole.example',
};
