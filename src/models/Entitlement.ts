import {z} from 'zod/v3';

export const entitlementSchema = z
  .object({
    /** Set only while the provider's last answer for the key was `valid`. */
    licenseKey: z.string().min(1).nullable().catch(null),
    instanceId: z.string().min(1).nullable().catch(null),
    status: z.enum(['free', 'active', 'invalid', 'unverified']).catch('free'),
    lastValidatedAt: z.number().finite().nullable().catch(null),
  })
  .transform(entitlement =>
    // A key with an unreadable status stays unlocked until it is revalidated.
    entitlement.licenseKey !== null && entitlement.status === 'free'
      ? {...entitlement, status: 'unverified' as const}
      : entitlement,
  );

export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementStatus = Entitlement['status'];

export const FREE_ENTITLEMENT: Entitlement = entitlementSchema.parse({});
