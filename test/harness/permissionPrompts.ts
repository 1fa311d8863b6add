import {act} from '@testing-library/react-native';

import type {PermissionGrants} from '@/models/Permission';

import type {FakePermissions} from '../fakes/FakePermissions';
import {createGrants} from '../fakes/FakePermissions';

export const FRESH_INSTALL = {
  setupState: {isCompleted: false},
  grants: createGrants(false),
  command: null,
};

/** Answers consecutive permission dialogs in order. */
export async function answerDialogs(permissions: FakePermissions, ...answers) {
  for (const answer of answers) {
    await act(async () => permissions.answerDialog(answer));
  }
}

export function returnFromSystemSettings(
  permissions: FakePermissions,
  grants: Partial<PermissionGrants> = {},
) {
  return act(async () => {
    permissions.setGrants(grants);
    permissions.resumeActivity();
  });
}
