import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {
  isLocationApproximateAtom,
  permissionStatusesAtom,
} from '@/atoms/permissions';
import {useRuntime} from '@/hooks/useRuntime';
import type {Permission} from '@/models/Permission';

import type {SheetProps} from './BottomSheet';
import ConfirmationSheet from './ConfirmationSheet';
import {
  APPROXIMATE_LOCATION_EXPLANATION,
  PERMISSION_EXPLANATIONS,
} from './permissionExplanations';

/** The Why text of `permission`, with a button that requests it. */
export default function PermissionSheet({
  permission,
  ...sheetProps
}: SheetProps & {permission: Permission}): ReactElement {
  const {permissionService} = useRuntime();
  const isBlocked =
    useAtomValue(permissionStatusesAtom)[permission] === 'blocked';
  const isApproximate =
    useAtomValue(isLocationApproximateAtom) && permission === 'preciseLocation';
  const explanation = isApproximate
    ? APPROXIMATE_LOCATION_EXPLANATION
    : PERMISSION_EXPLANATIONS[permission];
  return (
    <ConfirmationSheet
      {...sheetProps}
      icon={explanation.icon}
      title={explanation.title}
      paragraphs={[
        explanation.reason,
        isBlocked ? explanation.blockedInstruction : explanation.instruction,
      ]}
      cancelLabel="Not now"
      confirmLabel={isBlocked ? 'Open settings' : explanation.confirmLabel}
      onConfirm={() => permissionService.requestPermission(permission)}
    />
  );
}
