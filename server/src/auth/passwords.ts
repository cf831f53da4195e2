import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they encode accented letters.
  return hash(password.normalize('NFKC'));
}

/** Takes as long for a null `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
