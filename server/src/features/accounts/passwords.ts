import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Argon2 runs on Node's four worker threads. Taking two leaves the others, and
// some cores, to photos and Discover during a rush of sign-ins.
const inTurn = pLimit(2);

/** Keyboards differ in whether "é" is one code point or two. */
function canonical(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(canonical(password)));
}

/** Takes as long without a stored hash, so that its timing gives no account away. */
export async function passwordMatches(
  storedHash: string | undefined,
  password: string
): Promise<boolean> {
  if (storedHash) return inTurn(() => verify(storedHash, canonical(password)));
  await hashPassword(password);
  return false;
}
