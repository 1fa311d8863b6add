import {verifyLicenseKey} from '@/domain/premium/licenseKey';
import type {Configuration} from '@/models/Configuration';

import type {LicenseProvider, LicenseResponse} from './LicenseProvider';

/** Verifies a key's Ed25519 signature on the device; there is no license server. */
export class SignedKeyLicenseProvider implements LicenseProvider {
  constructor(
    private readonly configuration: Pick<
      Configuration,
      'licensePublicKey' | 'revokedLicenseIds'
    >,
  ) {}

  async validateLicense(
    licenseKey: string,
    instanceId: string | null,
  ): Promise<LicenseResponse> {
    const {licensePublicKey, revokedLicenseIds} = this.configuration;
    if (licensePublicKey === null) {
      throw new Error('LICENSE_PUBLIC_KEY is not set.');
    }
    const licenseId = verifyLicenseKey(licenseKey, licensePublicKey);
    if (licenseId === null) {
      return {result: 'invalid'};
    }
    if (revokedLicenseIds.some(id => id.toLowerCase() === licenseId)) {
      return {result: 'refused'};
    }
    return {
      result: 'valid',
      instanceId: instanceId ?? `${licenseId}-${Date.now()}`,
    };
  }
}
