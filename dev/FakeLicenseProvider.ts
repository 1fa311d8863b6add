import {normalizeLicenseKey} from '@/domain/premium/licenseKeyInput';
import type {Entitlement} from '@/models/Entitlement';
import type {
  LicenseProvider,
  LicenseResponse,
} from '@/services/LicenseProvider';

export const DEV_LICENSE_KEY = 'PH1-TEST-2K7M-8QZ4';

const DEV_INSTANCE_ID = 'dev-instance';

/** The record that activating `DEV_LICENSE_KEY` stores. */
export const DEV_ENTITLEMENT: Entitlement = {
  licenseKey: normalizeLicenseKey(DEV_LICENSE_KEY),
  instanceId: DEV_INSTANCE_ID,
  status: 'active',
  lastValidatedAt: Date.UTC(2027, 0, 1),
};

/** Accepts `DEV_LICENSE_KEY` and no other key. */
export class FakeLicenseProvider implements LicenseProvider {
  isOffline = false;
  isKeyRevoked = false;
  responseDelayMs = 0;
  requestCount = 0;

  async validateLicense(licenseKey: string): Promise<LicenseResponse> {
    this.requestCount += 1;
    if (this.responseDelayMs > 0) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, this.responseDelayMs),
      );
    }
    if (this.isOffline) {
      throw new Error('The license provider is offline.');
    }
    if (licenseKey !== DEV_ENTITLEMENT.licenseKey) {
      return {result: 'invalid'};
    }
    return this.isKeyRevoked
      ? {result: 'refused'}
      : {result: 'valid', instanceId: DEV_INSTANCE_ID};
  }
}
