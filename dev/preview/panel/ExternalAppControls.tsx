import type {ReactElement} from 'react';

import type {TestServices} from '../../../test/createTestServices';
import {DEV_LICENSE_KEY} from '../../FakeLicenseProvider';
import {useFakeState} from '../useFakeState';
import Checkbox from './Checkbox';
import NumberInput from './NumberInput';

export default function ExternalAppControls({
  services: {licenseProvider, clipboard, urlLauncher},
}: {
  services: TestServices;
}): ReactElement {
  const openedUrl = useFakeState(urlLauncher, () => urlLauncher.openedUrl);
  return (
    <>
      <fieldset>
        <legend>License provider</legend>
        <button
          onClick={() =>
            clipboard.setString(DEV_LICENSE_KEY)
          }>{`Copy ${DEV_LICENSE_KEY} to the phone’s clipboard`}</button>
        <Checkbox
          label="Provider offline"
          defaultChecked={licenseProvider.isOffline}
          onChange={isOn => (licenseProvider.isOffline = isOn)}
        />
        <Checkbox
          label="Key revoked"
          defaultChecked={licenseProvider.isKeyRevoked}
          onChange={isOn => (licenseProvider.isKeyRevoked = isOn)}
        />
        <NumberInput
          label="Response delay (s)"
          defaultValue={licenseProvider.responseDelayMs / 1000}
          onChange={seconds =>
            (licenseProvider.responseDelayMs = seconds * 1000)
          }
        />
      </fieldset>
      <fieldset>
        <legend>Mail app and browser</legend>
        <Checkbox
          label="Not installed"
          onChange={isOn => (urlLauncher.hasHandler = !isOn)}
        />
        <p data-testid="opened-url">{openedUrl ?? 'No URL opened yet'}</p>
      </fieldset>
    </>
  );
}
