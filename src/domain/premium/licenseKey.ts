import {hashes, sign, verify} from '@noble/ed25519';
import {sha512} from '@noble/hashes/sha2.js';
import {base32crockford, hex} from '@scure/base';

// Hermes has no WebCrypto, so the synchronous API needs its hash function.
hashes.sha512 = sha512;

/** The format version. It is part of the signed message. */
const PREFIX = 'PH1';
/** With the 64-byte signature this fills 112 base32 characters exactly. */
export const LICENSE_ID_BYTE_COUNT = 6;
/** Crockford's base32 has no U, and reads I and L as 1 and O as 0. */
const NORMALIZED_KEY_PATTERN = new RegExp(`^${PREFIX}[0-9A-TV-Z]{112}$`);

/** Returns `PH1-XXXX-XXXX-…`: the license id and its Ed25519 signature. */
export function signLicenseKey(
  licenseId: Uint8Array,
  privateKey: Uint8Array,
): string {
  const signature = sign(createMessage(licenseId), privateKey);
  const payload = base32crockford.encode(
    Uint8Array.of(...licenseId, ...signature),
  );
  return PREFIX + payload.replace(/.{4}/g, '-$&');
}

/** Returns the license id in hex, or `null` for a malformed or forged key. */
export function verifyLicenseKey(
  normalizedKey: string,
  publicKeyHex: string,
): string | null {
  if (!NORMALIZED_KEY_PATTERN.test(normalizedKey)) {
    return null;
  }
  const payload = base32crockford.decode(normalizedKey.slice(PREFIX.length));
  const licenseId = payload.slice(0, LICENSE_ID_BYTE_COUNT);
  const signature = payload.slice(LICENSE_ID_BYTE_COUNT);
  // Unlike ZIP-215, RFC 8032 verification rejects small-order public keys.
  const isAuthentic = verify(
    signature,
    createMessage(licenseId),
    hex.decode(publicKeyHex),
    {zip215: false},
  );
  return isAuthentic ? hex.encode(licenseId) : null;
}

function createMessage(licenseId: Uint8Array): Uint8Array {
  const prefixBytes = Array.from(PREFIX, character => character.charCodeAt(0));
  return Uint8Array.of(...prefixBytes, ...licenseId);
}
