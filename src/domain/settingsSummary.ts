import type {Settings} from '@/models/Settings';
import {BASE_LAYER_LABELS, DEFAULT_SETTINGS} from '@/models/Settings';

import {SPEED_UNITS} from './units';

export function summarizeSettings(settings: Settings): string {
  return [
    SPEED_UNITS[settings.speedUnit].symbol,
    `${BASE_LAYER_LABELS[settings.baseLayer]} map`,
    settings.autoZoom ? 'Auto-zoom' : `Zoom ${settings.manualZoom}`,
  ].join(' · ');
}

/** Returns `name=value` for each setting that differs from its default. */
export function listChangedSettings(settings: Settings): string[] {
  const defaultValues = new Map(Object.entries(DEFAULT_SETTINGS));
  return Object.entries(settings)
    .filter(([name, value]) => value !== defaultValues.get(name))
    .map(([name, value]) => `${name}=${value}`);
}
