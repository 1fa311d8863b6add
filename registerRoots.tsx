import {AppRegistry} from 'react-native';

import OverlayRoot from '@/overlay/OverlayRoot';
import {createRuntime} from '@/services/createRuntime';
import type {Services} from '@/services/Services';

import App from './App';

/** The runtime starts here, outside React, because the service can run with neither root mounted. */
export function registerRoots(services: Services): void {
  const runtime = createRuntime(services);
  AppRegistry.registerComponent('App', () => () => <App runtime={runtime} />);
  AppRegistry.registerComponent('Overlay', () => () => (
    <OverlayRoot runtime={runtime} />
  ));
}
