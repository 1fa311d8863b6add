import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {permissionGrantsAtom} from '@/atoms/permissions';
import SwitchRow from '@/components/SwitchRow';
import {usePermissionRequest} from '@/hooks/usePermissionRequest';
import {useSetting} from '@/hooks/useSetting';
import {useUpdateSettings} from '@/hooks/useUpdateSettings';
import PermissionSheet from '@/modals/PermissionSheet';

import SectionShell from '../components/SectionShell';

export default function StartupSection(): ReactElement {
  const startOnBoot = useSetting('startOnBoot');
  const updateSettings = useUpdateSettings();
  const {preciseLocation, backgroundLocation} =
    useAtomValue(permissionGrantsAtom);
  // A request for precise location continues with background location.
  const {requestPermission, sheetProps} = usePermissionRequest(
    preciseLocation ? 'backgroundLocation' : 'preciseLocation',
  );

  function handleChange(isOn: boolean): void {
    updateSettings({startOnBoot: isOn});
    if (isOn && !backgroundLocation) {
      requestPermission();
    }
  }

  const isPermissionMissing = startOnBoot && !backgroundLocation;
  return (
    <SectionShell title="Start-up">
      <SwitchRow
        label="Start on boot"
        description={
          isPermissionMissing
            ? 'Won’t start until location is allowed all the time'
            : 'Shows the map when your phone starts'
        }
        descriptionColor={isPermissionMissing ? 'error' : 'textSecondary'}
        isOn={startOnBoot}
        onChange={handleChange}
      />
      <PermissionSheet {...sheetProps} />
    </SectionShell>
  );
}
