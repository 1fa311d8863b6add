import {z} from 'zod/v3';

import type {LocationFix} from '@/models/Location';

/** Each second of a gap is one output line. */
const MAX_GAP_MS = 24 * 60 * 60 * 1000;

const optionalNumberSchema = z.number().nullable().default(null);

/** Checks types only: out-of-range values are input for the app's own rules. */
const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  altitudeM: optionalNumberSchema,
  speedMs: optionalNumberSchema,
  courseDeg: optionalNumberSchema,
  accuracyM: z.number(),
  time: z.number().safe(),
});

/** Yields each line's fix. Throws with the line number at the first line that is not a fix. */
export function* parseTrack(text: string): Generator<LocationFix> {
  let latestTime: number | null = null;
  for (const [lineIndex, line] of text.split(/\r\n|\r|\n/).entries()) {
    if (line.trim() === '') {
      continue;
    }
    const fix = parseFix(line.trim(), lineIndex + 1);
    if (latestTime !== null && fix.time - latestTime > MAX_GAP_MS) {
      throw new Error(
        `line ${lineIndex + 1}: time ${fix.time} is more than 24 hours after ${latestTime}`,
      );
    }
    latestTime = Math.max(latestTime ?? fix.time, fix.time);
    yield fix;
  }
  if (latestTime === null) {
    console.error('The track contains no fixes.');
  }
}

function parseFix(line: string, lineNumber: number): LocationFix {
  try {
    return fixSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? error.issues
            .map(issue => [...issue.path, issue.message].join(': '))
            .join('; ')
        : 'invalid JSON';
    throw new Error(`line ${lineNumber}: not a LocationFix (${reason})`);
  }
}
