import type {ReactElement} from 'react';

import ActionRow from '@/components/ActionRow';
import {usePermissionRequest} from '@/hooks/usePermissionRequest';
import PermissionSheet from '@/modals/PermissionSheet';
import type {Permission} from '@/models/Permission';

export default function PermissionHint({
  permission,
  label,
  description,
}: {
  permission: Permission;
  label: string;
  description: string;
}): ReactElement {
  const {requestPermission, sheetProps} = usePermissionRequest(permission);
  return (
    <>
      <ActionRow
        label={label}
        description={description}
        onPress={requestPermission}
      />
      <PermissionSheet {...sheetProps} />
    </>
  );
}
