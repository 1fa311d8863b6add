import {readFileSync, statSync, writeFileSync} from 'node:fs';

import {getTemporaryPath, runScript} from './runScript';

function generateKeypair() {
  const privateKeyPath = getTemporaryPath('license.key');
  const {stdout, status} = runScript(
    'license',
    'generate-keypair',
    privateKeyPath,
  );
  return {privateKeyPath, publicKey: stdout, status};
}

test('the private key file has mode 600', () => {
  const {privateKeyPath} = generateKeypair();
  expect(statSync(privateKeyPath).mode.toString(8)).toBe('100600');
});

test('an existing file is not overwritten', () => {
  writeFileSync(getTemporaryPath('license.key'), 'existing');
  const {privateKeyPath, status} = generateKeypair();
  expect([status, readFileSync(privateKeyPath, 'utf8')]).toEqual([
    1,
    'existing',
  ]);
});

test('an issued key verifies and prints its id', () => {
  const {privateKeyPath, publicKey} = generateKeypair();
  const licenseKey = runScript(
    'license',
    'issue-license',
    privateKeyPath,
  ).stdout;
  expect(
    runScript('license', 'verify-license', publicKey, licenseKey).stdout,
  ).toMatch(/^[0-9a-f]{12}\n$/);
});

test('a key that was not issued exits with code 1', () => {
  const {publicKey} = generateKeypair();
  expect(
    runScript('license', 'verify-license', publicKey, `PH1${'A'.repeat(112)}`),
  ).toMatchObject({status: 1, stdout: ''});
});
