import {useAtomValue} from 'jotai';

import {settingsAtom} from '@/atoms/settings';
import {listChangedSettings} from '@/domain/settingsSummary';
import {useRuntime} from '@/hooks/useRuntime';

/** The exact text that is attached. It contains no position and no license key. */
export function useAppDetails(): string {
  const {services, entitlementService} = useRuntime();
  const {appVersion, deviceModel, androidVersion} = services.deviceInfo;
  const changedSettings = listChangedSettings(useAtomValue(settingsAtom));
  return [
    `Porthole ${appVersion} · ${deviceModel} · Android ${androidVersion}`,
    `License: ${entitlementService.getStatus()} · Settings: ${changedSettings.join(', ') || 'all default'}`,
  ].join('\n');
}
