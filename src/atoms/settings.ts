import {atom} from 'jotai/vanilla';

import {
  hasLockedValue,
  revertLockedSettings,
} from '@/domain/premium/premiumLocks';
import {summarizeSettings} from '@/domain/settingsSummary';
import {mergeSettings} from '@/domain/settingsUpdate';
import type {Settings} from '@/models/Settings';
import {settingsSchema} from '@/models/Settings';
import {STORAGE_KEYS} from '@/models/storageKeys';

import {createRecordAtom} from './createRecordAtom';
import {createStableAtom} from './createStableAtom';
import {systemColorSchemeAtom} from './device';
import {isPremiumAtom} from './entitlement';

const storedSettingsAtom = createRecordAtom(
  STORAGE_KEYS.settings,
  settingsSchema,
);

/** The settings in effect. A locked value in storage never applies on the free tier. */
export const settingsAtom = createStableAtom(get => {
  const settings = get(storedSettingsAtom);
  return get(isPremiumAtom) ? settings : revertLockedSettings(settings);
});

export const settingsSummaryAtom = atom(get =>
  summarizeSettings(get(settingsAtom)),
);

export const colorSchemeAtom = atom(get => {
  const {theme} = get(settingsAtom);
  return theme === 'auto' ? get(systemColorSchemeAtom) : theme;
});

/** The only writer of settings. Changes nothing when it returns `locked`. */
export const updateSettingsAtom = atom(
  null,
  (get, set, changes: Partial<Settings>): 'updated' | 'locked' => {
    const settings = mergeSettings(get(settingsAtom), changes);
    if (!get(isPremiumAtom) && hasLockedValue(settings)) {
      return 'locked';
    }
    set(storedSettingsAtom, settings);
    return 'updated';
  },
);

/** Stores the reverted values after a lapse, so that a later unlock does not restore them. */
export const storeEffectiveSettingsAtom = atom(null, (get, set) => {
  set(storedSettingsAtom, get(settingsAtom));
});
