// A cursor holds the last card's standing. That includes a member's activity
// time, which no other member may learn, so it is encrypted.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { malformedCursor } from '../../http/paging';
import type { Standing } from './ranking/search';

const CIPHER = 'aes-128-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
/** Padded, so that the length says nothing either. */
const TEXT_LENGTH = 120;

export function sealStanding(
  key: Buffer,
  { score, ready, activeAt, id }: Standing
): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv);
  const text = JSON.stringify({ score, ready, activeAt, id });
  return Buffer.concat([
    iv,
    cipher.update(text.padEnd(TEXT_LENGTH)),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64url');
}

export function openStanding(key: Buffer, cursor: string): Standing {
  const bytes = Buffer.from(cursor, 'base64url');
  try {
    const decipher = createDecipheriv(
      CIPHER,
      key,
      bytes.subarray(0, IV_BYTES),
      {
        authTagLength: TAG_BYTES,
      }
    ).setAuthTag(bytes.subarray(-TAG_BYTES));
    const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
    decipher.final();
    return JSON.parse(text.toString()) as Standing;
  } catch {
    throw malformedCursor();
  }
}
