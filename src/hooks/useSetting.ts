import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {settingsAtom} from '@/atoms/settings';
import type {Settings} from '@/models/Settings';

/** Re-renders only when the setting `name` changes. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  const settingAtom = useMemo(
    () => atom(get => get(settingsAtom)[name]),
    [name],
  );
  return useAtomValue(settingAtom);
}
