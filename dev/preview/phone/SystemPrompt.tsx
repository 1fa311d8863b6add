import type {ReactElement} from 'react';

import type {
  PermissionGrants,
  RuntimePermission,
  SystemSettingsPage,
} from '@/models/Permission';

import type {FakePermissions} from '../../../test/fakes/FakePermissions';
import {useFakeState} from '../useFakeState';

const DIALOG_QUESTIONS: Record<RuntimePermission, string> = {
  preciseLocation: 'Allow Porthole to access your location?',
  backgroundLocation: 'Allow location all the time?',
  notifications: 'Allow Porthole to send notifications?',
};

const SETTINGS_PAGES: Record<
  SystemSettingsPage,
  {question: string; grants: Partial<PermissionGrants>}
> = {
  overlay: {
    question: 'Allow display over other apps?',
    grants: {overlay: true},
  },
  battery: {
    question: 'Let Porthole always run in the background?',
    grants: {batteryExclusion: true},
  },
  notifications: {
    question: 'Notification settings',
    grants: {notifications: true},
  },
  app: {
    question: 'App info: location permission',
    grants: {preciseLocation: true, backgroundLocation: true},
  },
  location: {
    question: 'Use the location switch in the control panel.',
    grants: {},
  },
};

/** Stands in for Android's permission dialogs and settings pages. */
export default function SystemPrompt({
  permissions,
}: {
  permissions: FakePermissions;
}): ReactElement | null {
  const permission = useFakeState(
    permissions,
    () => permissions.dialog?.permission,
  );
  const page = useFakeState(permissions, () => permissions.openPage);

  function closePage(grants: Partial<PermissionGrants>): void {
    permissions.setGrants(grants);
    permissions.resumeActivity();
  }

  if (!permission && !page) {
    return null;
  }
  return (
    <div className="system-prompt" data-testid="system-prompt">
      {permission && (
        <div>
          <p>{DIALOG_QUESTIONS[permission]}</p>
          <button onClick={() => permissions.answerDialog('granted')}>
            Allow
          </button>
          {permission === 'preciseLocation' && (
            <button onClick={() => permissions.answerDialog('approximate')}>
              Approximate only
            </button>
          )}
          <button onClick={() => permissions.answerDialog('denied')}>
            Deny
          </button>
          <button onClick={() => permissions.answerDialog('blocked')}>
            Don’t ask again
          </button>
        </div>
      )}
      {page && (
        <div>
          <p>{SETTINGS_PAGES[page].question}</p>
          {page !== 'location' && (
            <button onClick={() => closePage(SETTINGS_PAGES[page].grants)}>
              Allow
            </button>
          )}
          <button onClick={() => closePage({})}>Go back</button>
        </div>
      )}
    </div>
  );
}
