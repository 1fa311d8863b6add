import {atom} from 'jotai/vanilla';

import type {ColorScheme} from '@/models/ColorScheme';
import type {DisplayMetrics} from '@/models/Geometry';
import type {LocationAvailability} from '@/models/Location';

import {createInjectedAtom} from './createInjectedAtom';

export const displayMetricsAtom =
  createInjectedAtom<DisplayMetrics>('displayMetrics');
export const isScreenOnAtom = createInjectedAtom<boolean>('isScreenOn');
export const hasCompassAtom = createInjectedAtom<boolean>('hasCompass');
export const locationAvailabilityAtom =
  createInjectedAtom<LocationAvailability>('locationAvailability');
export const isOnlineAtom = atom(true);
export const systemColorSchemeAtom = atom<ColorScheme>('light');
