import {useSetting} from '@/hooks/useSetting';
import {DEFAULT_SETTINGS} from '@/models/Settings';

/** How far content moves inward on each axis to clear a corner rounder than the default. */
export function useCornerInset(): number {
  const extraRadius =
    useSetting('cornerRadius') - DEFAULT_SETTINGS.cornerRadius;
  return Math.round(Math.max(0, extraRadius) * (1 - Math.SQRT1_2));
}
