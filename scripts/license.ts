import {randomBytes} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';

import {keygen} from '@noble/ed25519';
import {hex} from '@scure/base';
import {match, P} from 'ts-pattern';

import {
  LICENSE_ID_BYTE_COUNT,
  signLicenseKey,
  verifyLicenseKey,
} from '@/domain/premium/licenseKey';
import {normalizeLicenseKey} from '@/domain/premium/licenseKeyInput';

import {runCommand} from './runCommand';

const USAGE = `Usage: npm run --silent license -- COMMAND
  generate-keypair PRIVATE_KEY_FILE       write a private key; print its public key
  issue-license PRIVATE_KEY_FILE          print a new license key
  verify-license PUBLIC_KEY LICENSE_KEY   print the license id`;

function generateKeypair(privateKeyPath: string): string {
  const {secretKey, publicKey} = keygen();
  // Flag "wx" fails if the file exists.
  writeFileSync(privateKeyPath, `${hex.encode(secretKey)}\n`, {
    flag: 'wx',
    mode: 0o600,
  });
  return hex.encode(publicKey);
}

function issueLicense(privateKeyPath: string): string {
  const privateKeyHex = parseKeyHex(
    readFileSync(privateKeyPath, 'utf8'),
    privateKeyPath,
  );
  return signLicenseKey(
    randomBytes(LICENSE_ID_BYTE_COUNT),
    hex.decode(privateKeyHex),
  );
}

function verifyLicense(publicKey: string, licenseKey: string): string {
  const licenseId = verifyLicenseKey(
    normalizeLicenseKey(licenseKey),
    parseKeyHex(publicKey, 'PUBLIC_KEY'),
  );
  if (licenseId === null) {
    throw new Error(
      'LICENSE_KEY is malformed, or was not signed for PUBLIC_KEY.',
    );
  }
  return licenseId;
}

function parseKeyHex(text: string, sourceName: string): string {
  if (!/^[0-9a-f]{64}$/i.test(text.trim())) {
    throw new Error(
      `${sourceName} is not an Ed25519 key of 64 hexadecimal digits.`,
    );
  }
  return text.trim();
}

runCommand(() => {
  const output = match(process.argv.slice(2))
    .with(['generate-keypair', P.select()], generateKeypair)
    .with(['issue-license', P.select()], issueLicense)
    .with(['verify-license', P.string, P.string], ([, publicKey, licenseKey]) =>
      verifyLicense(publicKey, licenseKey),
    )
    .otherwise(() => {
      throw new Error(USAGE);
    });
  console.log(output);
});
