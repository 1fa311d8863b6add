import {z} from 'zod/v3';

export const serviceStateSchema = z.object({
  status: z.enum(['stopped', 'running']).catch('stopped'),
  startedAt: z.number().finite().nullable().catch(null),
  stopReason: z
    .enum(['user', 'startRefused', 'overlayPermissionLost'])
    .nullable()
    .catch(null),
});

export type ServiceState = z.infer<typeof serviceStateSchema>;
export type StopReason = NonNullable<ServiceState['stopReason']>;
