import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { hashWithSecret } from './hashing';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

function deriveKey(secret: string, keyId: string): Buffer {
  return Buffer.from(hashWithSecret(secret, 'encryptionKey', keyId), 'base64url');
}

/** Each `keyId` has its own key, so that a ciphertext copied to another row is unreadable. */
export function encryptText(secret: string, keyId: string, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret, keyId), iv);
  const parts = [iv, cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

/** Returns undefined when `encryptedText` was altered, or made with another `secret` or `keyId`. */
export function decryptText(
  secret: string,
  keyId: string,
  encryptedText: string
): string | undefined {
  const bytes = Buffer.from(encryptedText, 'base64url');
  const iv = bytes.subarray(0, IV_BYTES);
  const ciphertext = bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  try {
    const decipher = createDecipheriv(ALGORITHM, deriveKey(secret, keyId), iv, {
      authTagLength: AUTH_TAG_BYTES,
    });
    decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch {
    return undefined;
  }
}
