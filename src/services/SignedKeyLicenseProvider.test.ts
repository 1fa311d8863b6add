import {getPublicKey} from '@noble/ed25519';
import {hex} from '@scure/base';

import {signLicenseKey} from '@/domain/premium/licenseKey';
import {normalizeLicenseKey} from '@/domain/premium/licenseKeyInput';

import {SignedKeyLicenseProvider} from './SignedKeyLicenseProvider';

const PRIVATE_KEY = crypto.getRandomValues(new Uint8Array(32));
const LICENSE_ID = hex.decode('00112233aabb');
const LICENSE_KEY = signLicenseKey(LICENSE_ID, PRIVATE_KEY);

async function validateInput(input, revokedLicenseIds = []) {
  const provider = new SignedKeyLicenseProvider({
    licensePublicKey: hex.encode(getPublicKey(PRIVATE_KEY)),
    revokedLicenseIds,
  });
  const {result} = await provider.validateLicense(
    normalizeLicenseKey(input),
    null,
  );
  return result;
}

test.each([
  ['as issued', LICENSE_KEY],
  ['in lower case', LICENSE_KEY.toLowerCase()],
  ['with spaces', LICENSE_KEY.replaceAll('-', ' \u00A0')],
  ['with typographic dashes', LICENSE_KEY.replaceAll('-', '–')],
  ['wrapped in a quoted e-mail', LICENSE_KEY.replace(/.{40}/g, '$&\r\n> ')],
  ['with the letter O for zero', LICENSE_KEY.replaceAll('0', 'O')],
])('accepts a key %s', async (_form, input) => {
  expect(await validateInput(input)).toBe('valid');
});

test.each([
  ['that is truncated', LICENSE_KEY.slice(0, -1)],
  ['with an altered id', LICENSE_KEY.replace('PH1-0', 'PH1-7')],
  ['with another version', LICENSE_KEY.replace('PH1', 'PH2')],
  [
    'from another private key',
    signLicenseKey(LICENSE_ID, crypto.getRandomValues(new Uint8Array(32))),
  ],
])('rejects a key %s', async (_form, input) => {
  expect(await validateInput(input)).toBe('invalid');
});

test('refuses a revoked id', async () => {
  expect(await validateInput(LICENSE_KEY, ['00112233AABB'])).toBe('refused');
});
