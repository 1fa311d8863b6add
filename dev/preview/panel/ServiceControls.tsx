import type {ReactElement} from 'react';

import {hasRequiredPermissions} from '@/domain/permissions';
import type {StopReason} from '@/models/ServiceState';

import type {TestServices} from '../../../test/createTestServices';
import {useFakeState} from '../useFakeState';

const STOP_ALERTS: Record<StopReason, string> = {
  user: 'None',
  startRefused: 'Tap to start',
  overlayPermissionLost: 'Overlay permission needed',
};

export default function ServiceControls({
  services: {overlayHost, permissions},
}: {
  services: TestServices;
}): ReactElement {
  const nativeState = useFakeState(overlayHost, () => overlayHost.nativeState);

  function pressWidget(): void {
    if (hasRequiredPermissions(permissions.getGrants())) {
      overlayHost.emitCommand('toggle');
    } else {
      overlayHost.openMainActivity();
    }
  }

  return (
    <>
      <fieldset>
        <legend>Notification</legend>
        {nativeState && overlayHost.isServiceRunning() ? (
          <>
            <div>{nativeState.notification.title}</div>
            <p>{`${nativeState.notification.text} (${nativeState.notification.priority} priority)`}</p>
            <div>
              {nativeState.notification.actions.map(({label}) => (
                <button
                  key={label}
                  onClick={() => overlayHost.pressNotificationAction(label)}>
                  {label}
                </button>
              ))}
            </div>
          </>
        ) : (
          <p>{STOP_ALERTS[overlayHost.stopReason ?? 'user']}</p>
        )}
      </fieldset>
      <fieldset>
        <legend>Widget</legend>
        <button
          onClick={pressWidget}>{`Widget: ${nativeState?.widgetState}`}</button>
      </fieldset>
    </>
  );
}
