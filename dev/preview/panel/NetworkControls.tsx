import type {ReactElement} from 'react';

import {mapReloadCountAtom} from '@/atoms/map';
import type {Store} from '@/atoms/Store';

import type {TestServices} from '../../../test/createTestServices';
import {TILE_FAULTS} from '../../tile-server/environment';
import {simulatedTileFault} from '../BrowserMapView';

const FAULTS = [null, 'offline', ...TILE_FAULTS] as const;

export default function NetworkControls({
  services,
  store,
}: {
  services: TestServices;
  store: Store;
}): ReactElement {
  function selectFault(faultIndex: number): void {
    const fault = FAULTS[faultIndex];
    simulatedTileFault.value = fault;
    services.isOnline.emitValue(fault !== 'offline');
    // Without a reload, a server fault would show only at the next tile request.
    if (fault !== null && fault !== 'offline') {
      store.set(mapReloadCountAtom, count => count + 1);
    }
  }

  return (
    <fieldset>
      <legend>Map tiles</legend>
      <label>
        Network fault
        <select onChange={event => selectFault(event.target.selectedIndex)}>
          {FAULTS.map(fault => (
            <option key={fault}>{fault ?? 'none'}</option>
          ))}
        </select>
      </label>
      <p>“refused” is a refused map key. The app retries after 30 s.</p>
    </fieldset>
  );
}
