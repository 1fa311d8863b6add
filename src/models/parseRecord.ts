import type {z} from 'zod/v3';

/** An object schema in which each invalid field falls back to its default. */
export type RecordSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

export function parseRecord<Value>(
  schema: RecordSchema<Value>,
  json: string = '{}',
): Value {
  // Records are flat, so the fields before the last comma survive a truncation.
  const fields =
    parseJson(json) ?? parseJson(`${json.slice(0, json.lastIndexOf(','))}}`);
  return schema.safeParse(fields).data ?? schema.parse({});
}

/** Returns `null` for invalid JSON. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
