import {z} from 'zod/v3';

export const setupStateSchema = z.object({
  isCompleted: z.boolean().catch(false),
});
