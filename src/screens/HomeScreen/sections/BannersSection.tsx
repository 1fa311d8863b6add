import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {locationAvailabilityAtom} from '@/atoms/device';
import {permissionGrantsAtom} from '@/atoms/permissions';
import {usePermissionRequest} from '@/hooks/usePermissionRequest';
import {useRuntime} from '@/hooks/useRuntime';
import PermissionSheet from '@/modals/PermissionSheet';

import ActionBanner from '../components/ActionBanner';

export default function BannersSection(): ReactElement {
  const {permissionService} = useRuntime();
  const grants = useAtomValue(permissionGrantsAtom);
  const {isLocationEnabled} = useAtomValue(locationAvailabilityAtom);
  const locationRequest = usePermissionRequest('preciseLocation');
  const overlayRequest = usePermissionRequest('overlay');
  return (
    <>
      {!grants.preciseLocation && (
        <ActionBanner
          title={
            grants.approximateLocation
              ? 'Precise location needed'
              : 'Location permission needed'
          }
          description="The map can’t find you without it."
          onPress={locationRequest.requestPermission}
        />
      )}
      {!grants.overlay && (
        <ActionBanner
          title="Overlay permission needed"
          description="The map can’t float without it."
          onPress={overlayRequest.requestPermission}
        />
      )}
      {grants.preciseLocation && !isLocationEnabled && (
        <ActionBanner
          title="Location is off"
          description="Switch it on in your phone’s settings."
          onPress={() => permissionService.openSystemSettings('location')}
        />
      )}
      <PermissionSheet {...locationRequest.sheetProps} />
      <PermissionSheet {...overlayRequest.sheetProps} />
    </>
  );
}
