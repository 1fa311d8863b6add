import {z} from 'zod/v3';

export interface Range {
  min: number;
  max: number;
}

export const ZOOM_RANGE: Range = {min: 3, max: 20};
export const OPACITY_RANGE: Range = {min: 30, max: 100};
export const CORNER_RADIUS_RANGE: Range = {min: 0, max: 32};

function createIntegerSchema({min, max}: Range): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

/** Each `catch` value is the field's default. */
const settingsFieldsSchema = z.object({
  speedUnit: z.enum(['kmh', 'mph', 'kn']).catch('kmh'),
  altitudeUnit: z.enum(['m', 'ft']).catch('m'),
  coordinateFormat: z.enum(['dd', 'ddm']).catch('dd'),
  baseLayer: z.enum(['normal', 'terrain', 'satellite']).catch('normal'),
  traffic: z.boolean().catch(false),
  directionMode: z.enum(['compass', 'movement', 'auto']).catch('movement'),
  northUp: z.boolean().catch(false),
  autoZoom: z.boolean().catch(true),
  zoomHysteresis: z.boolean().catch(false),
  zoomMin: createIntegerSchema(ZOOM_RANGE).catch(13),
  zoomMax: createIntegerSchema(ZOOM_RANGE).catch(17),
  manualZoom: createIntegerSchema(ZOOM_RANGE).catch(16),
  opacity: createIntegerSchema(OPACITY_RANGE).catch(100),
  cornerRadius: createIntegerSchema(CORNER_RADIUS_RANGE).catch(16),
  theme: z.enum(['light', 'dark', 'auto']).catch('auto'),
  infoOnly: z.boolean().catch(false),
  keepScreenOn: z.boolean().catch(false),
  showSpeed: z.boolean().catch(true),
  showSpeedDecimal: z.boolean().catch(false),
  showDirection: z.boolean().catch(true),
  showAltitude: z.boolean().catch(true),
  showCoords: z.boolean().catch(true),
  /** `null` disables the speed alert. */
  speedAlertThresholdMps: z.number().positive().finite().nullable().catch(null),
  singleTap: z.enum(['pause', 'iconify']).catch('pause'),
  doubleTap: z.enum(['pause', 'iconify', 'none']).catch('iconify'),
  touchLock: z.boolean().catch(false),
  notifPriority: z.enum(['min', 'low', 'default', 'high']).catch('low'),
  startOnBoot: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsFieldsSchema>;
export type SpeedUnit = Settings['speedUnit'];
export type BaseLayer = Settings['baseLayer'];

export const DEFAULT_SETTINGS: Settings = settingsFieldsSchema.parse({});

export const settingsSchema = settingsFieldsSchema.transform(settings => {
  const {zoomMin, zoomMax} = DEFAULT_SETTINGS;
  return settings.zoomMin <= settings.zoomMax
    ? settings
    : {...settings, zoomMin, zoomMax};
});

export const BASE_LAYER_LABELS: Record<BaseLayer, string> = {
  normal: 'Normal',
  terrain: 'Terrain',
  satellite: 'Satellite',
};

/** The names of the settings whose values are of type `Value`. */
export type SettingName<Value> = {
  [Name in keyof Settings]: Settings[Name] extends Value ? Name : never;
}[keyof Settings];
