import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A random token needs no salt or slow hash. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
