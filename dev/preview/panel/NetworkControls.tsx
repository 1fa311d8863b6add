import type {ReactElement} from 'react';

import type {TestServices} from '../../../test/createTestServices';
import {TILE_FAULTS} from '../../tile-server/environment';
import {simulatedTileFault} from '../BrowserMapView';

const FAULTS = [null, 'offline', ...TILE_FAULTS] as const;

export default function NetworkControls({
  services,
}: {
  services: TestServices;
}): ReactElement {
  function selectFault(faultIndex: number): void {
    simulatedTileFault.value = FAULTS[faultIndex];
    services.isOnline.emitValue(FAULTS[faultIndex] !== 'offline');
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
      <p>Applies to new requests. “refused” is a refused map key.</p>
    </fieldset>
  );
}
