import {z} from 'zod/v3';

export const MIN_WINDOW_SIZE = 120;

const coordinateSchema = z.number().finite().nullable().catch(null);
const lengthSchema = z.number().int().min(MIN_WINDOW_SIZE);

/** Geometry is in dp. A `null` coordinate selects the default position. */
export const windowStateSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  width: lengthSchema.catch(200),
  height: lengthSchema.catch(240),
  isPaused: z.boolean().catch(false),
  isIconified: z.boolean().catch(false),
  isHidden: z.boolean().catch(false),
});

export type WindowState = z.infer<typeof windowStateSchema>;

export const DEFAULT_WINDOW_STATE: WindowState = windowStateSchema.parse({});
