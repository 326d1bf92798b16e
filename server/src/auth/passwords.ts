import { hash, verify } from '@node-rs/argon2';

/** Argon2id, with OWASP's recommended 19 MiB and two passes. */
export const hashPassword = (password: string) =>
  hash(password.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2 });

/** Takes as long without an account as with one. */
export async function isPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, password.normalize('NFKC'));
  }
  await hashPassword(password);
  return false;
}
