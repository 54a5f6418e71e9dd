import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  inviteLink,
  readInviteCode,
  spellInviteCode,
} from '../src';

test.each([
  '7K01-M9QX-2B4T',
  ' 7k01 m9qx 2b4t\n',
  '7KOl–M9QX–2B4T',
  'repfellow://invite/7K01M9QX2B4T',
  'http://localhost:8081/invite/7k01m9qx2b4t/?from=chat',
  'Train with me: repfellow://invite/7K01M9QX2B4T. See you!',
  // A one-line field drops the line break of a pasted invitation.
  'repfellow://invite/7K01M9QX2B4TOr enter my code: 7K01-M9QX-2B4T',
])('the code is found in %j', (text) => {
  expect(readInviteCode(text)).toBe('7K01M9QX2B4T');
});

test.each([
  '',
  '7K01-M9QX-2B4',
  '7K01M9QX2B4TT',
  '7K01M9QX2B4Ü',
  'repfellow://invite/',
])('%j holds no code', (text) => expect(readInviteCode(text)).toBeUndefined());

test('every code is read back from its link and from its spelling', () => {
  const codes = fc.string({
    unit: fc.constantFrom(...INVITE_ALPHABET),
    minLength: INVITE_LENGTH,
    maxLength: INVITE_LENGTH,
  });
  fc.assert(
    fc.property(codes, (code) => {
      expect(readInviteCode(inviteLink(code))).toBe(code);
      expect(readInviteCode(spellInviteCode(code))).toBe(code);
    })
  );
});
