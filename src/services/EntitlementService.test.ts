import {entitlementAtom, isPremiumAtom} from '@/atoms/entitlement';

import {DEV_ENTITLEMENT, DEV_LICENSE_KEY} from '../../dev/FakeLicenseProvider';
import {PREMIUM, startProcess} from '../../test/harness/startProcess';

function createService(records = {}, providerState = {}) {
  const {runtime, licenseProvider} = startProcess(records);
  Object.assign(licenseProvider, providerState);
  return {
    service: runtime.entitlementService,
    store: runtime.store,
    licenseProvider,
  };
}

test('activation stores the key, the instance id and the time', async () => {
  const {service, store} = createService();
  await service.activateLicense(DEV_LICENSE_KEY);
  expect(store.get(entitlementAtom)).toEqual({
    ...DEV_ENTITLEMENT,
    lastValidatedAt: Date.now(),
  });
});

test.each([
  ['a mistyped key', 'PH1-TYPO', {}],
  ['an unreachable provider', 'PH1-OTHER', {isOffline: true}],
])(
  '%s does not change an active entitlement',
  async (_cause, key, providerState) => {
    const {service, store} = createService(PREMIUM, providerState);
    await service.activateLicense(key);
    expect(store.get(entitlementAtom)).toEqual(DEV_ENTITLEMENT);
  },
);

test('a free user stays locked while the provider is unreachable', async () => {
  const {service, store} = createService({}, {isOffline: true});
  await service.activateLicense(DEV_LICENSE_KEY);
  expect([service.getStatus(), store.get(isPremiumAtom)]).toEqual([
    'unverified',
    false,
  ]);
});

test('a buyer stays unlocked while the provider is unreachable', async () => {
  const {service, store} = createService(PREMIUM, {isOffline: true});
  await service.revalidateLicense();
  expect([service.getStatus(), store.get(isPremiumAtom)]).toEqual([
    'unverified',
    true,
  ]);
});

test('a start without a screen does not revalidate', () => {
  expect(createService(PREMIUM).licenseProvider.requestCount).toBe(0);
});

test('revalidation runs once per process', async () => {
  const {service, licenseProvider} = createService(PREMIUM);
  await service.revalidateLicense();
  await service.revalidateLicense();
  expect(licenseProvider.requestCount).toBe(1);
});

test('a second activation during the first sends no request', async () => {
  const {service, licenseProvider} = createService();
  await Promise.all([
    service.activateLicense(DEV_LICENSE_KEY),
    service.activateLicense(DEV_LICENSE_KEY),
  ]);
  expect(licenseProvider.requestCount).toBe(1);
});

test.each([
  [9999, true],
  [10_001, false],
])('an answer after %i ms unlocks: %s', async (responseDelayMs, expected) => {
  const {service, store} = createService({}, {responseDelayMs});
  service.activateLicense(DEV_LICENSE_KEY);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(store.get(isPremiumAtom)).toBe(expected);
});

test.each([
  ['activation', service => service.activateLicense(DEV_LICENSE_KEY)],
  ['revalidation', service => service.revalidateLicense()],
])(
  'an answer to %s that arrives after deactivation is ignored',
  async (_name, sendRequest) => {
    const {service} = createService(PREMIUM, {responseDelayMs: 1000});
    sendRequest(service);
    service.deactivateLicense();
    await jest.advanceTimersByTimeAsync(1000);
    expect(service.getStatus()).toBe('free');
  },
);
