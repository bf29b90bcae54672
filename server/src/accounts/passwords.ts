import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they compose accented and full-width characters. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** The library's defaults are argon2id with 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Does the same work when `passwordHash` is null, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
