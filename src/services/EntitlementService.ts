import {entitlementAtom, isPremiumAtom} from '@/atoms/entitlement';
import {storeEffectiveSettingsAtom} from '@/atoms/settings';
import type {Store} from '@/atoms/Store';
import {
  MAX_LICENSE_KEY_INPUT_LENGTH,
  normalizeLicenseKey,
} from '@/domain/premium/licenseKeyInput';
import type {Entitlement, EntitlementStatus} from '@/models/Entitlement';
import {FREE_ENTITLEMENT} from '@/models/Entitlement';

import type {LicenseResponse} from './LicenseProvider';
import type {Services} from './Services';

const PROVIDER_TIMEOUT_MS = 10_000;

type ValidationOutcome = LicenseResponse | {result: 'unreachable' | 'timeout'};

/** `cancelled`: the device was deactivated before the provider answered. */
export type ActivationResult = ValidationOutcome['result'] | 'cancelled';

export class EntitlementService {
  private pendingActivation: Promise<ActivationResult> | null = null;
  private deactivationCount = 0;
  private hasRevalidated = false;

  constructor(
    private readonly store: Store,
    private readonly services: Pick<
      Services,
      'configuration' | 'licenseProvider' | 'urlLauncher'
    >,
  ) {}

  getStatus(): EntitlementStatus {
    return this.store.get(entitlementAtom).status;
  }

  /** Rejects when the checkout page cannot be opened. */
  async startPurchase(): Promise<void> {
    const {checkoutUrl} = this.services.configuration;
    if (checkoutUrl === null) {
      throw new Error('CHECKOUT_URL is not set.');
    }
    await this.services.urlLauncher.openUrl(checkoutUrl);
  }

  /** A call during an activation returns that activation's result. */
  activateLicense(input: string): Promise<ActivationResult> {
    this.pendingActivation ??= this.runActivation(input).finally(() => {
      this.pendingActivation = null;
    });
    return this.pendingActivation;
  }

  deactivateLicense(): void {
    this.deactivationCount += 1;
    this.setEntitlement(FREE_ENTITLEMENT);
  }

  /** Validates the stored key. Only the first call in a process has an effect. */
  async revalidateLicense(): Promise<void> {
    const entitlement = this.store.get(entitlementAtom);
    const isFirstCall = !this.hasRevalidated;
    this.hasRevalidated = true;
    if (!isFirstCall || entitlement.licenseKey === null) {
      return;
    }
    const outcome = await this.validateKey(
      entitlement.licenseKey,
      entitlement.instanceId,
    );
    if (this.store.get(entitlementAtom) === entitlement) {
      this.applyOutcome(entitlement.licenseKey, outcome);
    }
  }

  private async runActivation(input: string): Promise<ActivationResult> {
    if (input.length > MAX_LICENSE_KEY_INPUT_LENGTH) {
      return 'invalid';
    }
    const licenseKey = normalizeLicenseKey(input);
    const {deactivationCount} = this;
    const outcome = await this.validateKey(licenseKey, null);
    if (this.deactivationCount !== deactivationCount) {
      return 'cancelled';
    }
    // A typo changes nothing, and no failed attempt affects an existing unlock.
    const isFailureRecorded =
      outcome.result !== 'invalid' && !this.store.get(isPremiumAtom);
    if (outcome.result === 'valid' || isFailureRecorded) {
      this.applyOutcome(licenseKey, outcome);
    }
    return outcome.result;
  }

  private validateKey(
    licenseKey: string,
    instanceId: string | null,
  ): Promise<ValidationOutcome> {
    return new Promise(resolve => {
      const timeoutId = setTimeout(
        () => resolve({result: 'timeout'}),
        PROVIDER_TIMEOUT_MS,
      );
      this.services.licenseProvider
        .validateLicense(licenseKey, instanceId)
        .then(resolve, () => resolve({result: 'unreachable'}))
        .finally(() => clearTimeout(timeoutId));
    });
  }

  private applyOutcome(licenseKey: string, outcome: ValidationOutcome): void {
    switch (outcome.result) {
      case 'valid':
        return this.setEntitlement({
          licenseKey,
          instanceId: outcome.instanceId,
          status: 'active',
          lastValidatedAt: Date.now(),
        });
      case 'invalid':
      case 'refused':
        return this.setEntitlement({...FREE_ENTITLEMENT, status: 'invalid'});
      case 'unreachable':
      case 'timeout':
        return this.setEntitlement({
          ...this.store.get(entitlementAtom),
          status: 'unverified',
        });
    }
  }

  private setEntitlement(entitlement: Entitlement): void {
    this.store.set(entitlementAtom, entitlement);
    this.store.set(storeEffectiveSettingsAtom);
  }
}
