import {useSetAtom} from 'jotai';

import {pendingRouteAtom} from '@/atoms/navigation';
import {updateSettingsAtom} from '@/atoms/settings';
import type {Settings} from '@/models/Settings';

/** Returns a function that applies `changes`, or opens Premium when they are locked. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useSetAtom(updateSettingsAtom);
  const setPendingRoute = useSetAtom(pendingRouteAtom);
  return changes => {
    if (updateSettings(changes) === 'locked') {
      setPendingRoute('Premium');
    }
  };
}
