import { createHmac, hash } from 'node:crypto';

export function hashSha256(value: string): string {
  return hash('sha256', value, 'base64url');
}

/** `purpose` separates the uses of one secret, so that a hash from one is invalid in another. */
export function hashWithSecret(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
