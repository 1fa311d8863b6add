import type {ReactElement} from 'react';

import type {Permission, PermissionGrants} from '@/models/Permission';

import type {TestServices} from '../../../test/createTestServices';
import {createGrants} from '../../../test/fakes/FakePermissions';
import {reinstallApp} from '../createPreviewServices';
import {useFakeState} from '../useFakeState';
import Checkbox from './Checkbox';

const PERMISSION_LABELS: [Permission, string][] = [
  ['preciseLocation', 'Precise location'],
  ['backgroundLocation', 'Background location'],
  ['overlay', 'Display over other apps'],
  ['batteryExclusion', 'Battery exclusion'],
  ['notifications', 'Post notifications'],
];

export default function PermissionControls({
  services: {permissions, overlayHost},
}: {
  services: TestServices;
}): ReactElement {
  const grants = useFakeState(permissions, () => permissions.getGrants());

  function changeGrants(changes: Partial<PermissionGrants>): void {
    permissions.setGrants(changes);
    if (changes.overlay === false && overlayHost.isServiceRunning()) {
      overlayHost.emitServiceStopped('overlayPermissionLost');
    }
    permissions.resumeActivity();
  }

  return (
    <fieldset>
      <legend>Permissions</legend>
      <div>
        <button onClick={() => changeGrants(createGrants(true))}>
          Grant all
        </button>
        <button onClick={reinstallApp}>Reinstall</button>
      </div>
      {PERMISSION_LABELS.map(([permission, label]) => (
        <Checkbox
          key={permission}
          label={label}
          checked={grants[permission]}
          onChange={isOn => changeGrants({[permission]: isOn})}
        />
      ))}
    </fieldset>
  );
}
