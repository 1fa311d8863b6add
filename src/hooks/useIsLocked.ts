import {useAtomValue} from 'jotai';

import {isPremiumAtom} from '@/atoms/entitlement';
import {hasLockedValue} from '@/domain/premium/premiumLocks';
import {mergeSettings} from '@/domain/settingsUpdate';
import type {Settings} from '@/models/Settings';
import {DEFAULT_SETTINGS} from '@/models/Settings';

/** Returns a predicate for displaying locks. `updateSettingsAtom` enforces them. */
export function useIsLocked(): (values: Partial<Settings>) => boolean {
  const isPremium = useAtomValue(isPremiumAtom);
  return values =>
    !isPremium && hasLockedValue(mergeSettings(DEFAULT_SETTINGS, values));
}
