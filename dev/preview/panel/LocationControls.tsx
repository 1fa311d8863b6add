import type {ReactElement} from 'react';
import {useState} from 'react';

import {convertFromMps, convertToMps} from '@/domain/units';

import type {TestServices} from '../../../test/createTestServices';
import type {LocationSimulator} from '../LocationSimulator';
import Checkbox from './Checkbox';
import NumberInput from './NumberInput';

export default function LocationControls({
  services,
  simulator,
}: {
  services: TestServices;
  simulator: LocationSimulator;
}): ReactElement {
  const [isDemoDrive, setIsDemoDrive] = useState(simulator.isDemoDrive);
  const {manualValues} = simulator;

  function selectDemoDrive(isOn: boolean): void {
    simulator.isDemoDrive = isOn;
    setIsDemoDrive(isOn);
  }

  function setManualValues(values: Partial<typeof manualValues>): void {
    Object.assign(manualValues, values);
    selectDemoDrive(false);
  }

  return (
    <fieldset>
      <legend>GPS and compass</legend>
      <Checkbox
        label="Demo drive"
        checked={isDemoDrive}
        onChange={selectDemoDrive}
      />
      <NumberInput
        label="Speed (km/h)"
        defaultValue={convertFromMps(manualValues.speedMs, 'kmh')}
        onChange={speed =>
          setManualValues({speedMs: convertToMps(speed, 'kmh')})
        }
      />
      <NumberInput
        label="Altitude (m)"
        defaultValue={manualValues.altitudeM}
        onChange={altitudeM => setManualValues({altitudeM})}
      />
      <NumberInput
        label="Heading (°)"
        defaultValue={manualValues.courseDeg}
        onChange={courseDeg => setManualValues({courseDeg})}
      />
      <Checkbox
        label="GPS signal lost"
        onChange={isOn => (simulator.hasSignal = !isOn)}
      />
      <Checkbox
        label="Location switched off"
        onChange={isOn =>
          services.locationSource.emitAvailability({isLocationEnabled: !isOn})
        }
      />
    </fieldset>
  );
}
