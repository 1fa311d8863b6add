import {z} from 'zod/v3';

export const lastCourseSchema = z.object({
  courseDeg: z.number().min(0).max(360).nullable().catch(null),
});
