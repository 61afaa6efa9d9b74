import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';

export const PIN_LENGTH = 4;
const HASH_FORMAT_VERSION = 1;
const SALT_SIZE_BYTES = 16;
/** Low, because Hermes has no JIT. The keychain and the lockout are what protect four digits. */
const ITERATION_COUNT = 200;

function deriveKey(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, {c: ITERATION_COUNT}));
}

/** Returns `formatVersion:salt:key`. */
export function createPinHash(pin: string): string {
  const salt = bytesToHex(randomBytes(SALT_SIZE_BYTES));
  return [HASH_FORMAT_VERSION, salt, deriveKey(pin, salt)].join(':');
}

export function verifyPin(pin: string, pinHash: string): boolean {
  const [, salt, key] = pinHash.split(':');
  return deriveKey(pin, salt) === key;
}
