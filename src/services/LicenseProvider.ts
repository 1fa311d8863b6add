/** `invalid`: the publisher never issued the key. `refused`: it was issued, then revoked. */
export type LicenseResponse =
  {result: 'valid'; instanceId: string} | {result: 'invalid' | 'refused'};

/** Receives normalized keys. Each method rejects when the provider is unreachable. */
export interface LicenseProvider {
  /** `instanceId` is `null` for the first activation on this device. */
  validateLicense(
    licenseKey: string,
    instanceId: string | null,
  ): Promise<LicenseResponse>;
}
