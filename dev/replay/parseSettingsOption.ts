import {z} from 'zod/v3';

import {mergeSettings} from '@/domain/settingsUpdate';
import type {Settings} from '@/models/Settings';
import {DEFAULT_SETTINGS, settingsSchema} from '@/models/Settings';

/** Unlike loading a stored record, this rejects an unknown or invalid field. */
export function parseSettingsOption(json: string): Settings {
  const changes = parseJsonObject(json);
  const settings = settingsSchema.parse(
    mergeSettings(DEFAULT_SETTINGS, changes),
  );
  const acceptedValues = new Map(Object.entries(settings));
  for (const [name, value] of Object.entries(changes)) {
    if (!acceptedValues.has(name)) {
      throw new Error(`--settings: unknown field "${name}"`);
    }
    if (acceptedValues.get(name) !== value) {
      throw new Error(
        `--settings: invalid value ${JSON.stringify(value)} for "${name}"`,
      );
    }
  }
  return settings;
}

function parseJsonObject(json: string): Record<string, unknown> {
  try {
    return z.record(z.unknown()).parse(JSON.parse(json));
  } catch {
    throw new Error(`--settings: expected a JSON object, received ${json}`);
  }
}
