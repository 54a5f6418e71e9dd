import { LIMITS } from '@repfellow/contract';

import type { Mail } from '../../adapters/mailer';
import type { MailedCodeRow } from '../../db/entities';

type Letter = Omit<Mail, 'to'>;

const NOT_YOU = 'If this wasn’t you, ignore this email. Nothing has changed.';

const CODE_USE = {
  sign_up: 'finish signing up',
  reset: 'choose a new password',
};

const WITHOUT_CODE = {
  sign_up: {
    subject: 'You already have a Repfellow account',
    text: 'You asked to sign up, but this address already has an account. Go back and tap “Sign in”. If you don’t know your password, tap “Forgot password?” there.',
  },
  reset: {
    subject: 'No Repfellow account uses this address',
    text: 'You asked to reset a password, but no account uses this address. Try another address of yours, or sign up with this one.',
  },
};

/** Without a code, the letter tells the owner of the address why there is none. */
export function codeLetter(
  purpose: MailedCodeRow['purpose'],
  code: string | null
): Letter {
  const { subject, text } = code
    ? {
        subject: 'Your Repfellow code',
        text: `Your code is ${code}\n\nEnter it in Repfellow to ${CODE_USE[purpose]}. It works once, for ${LIMITS.codeMinutes} minutes. Don’t share it with anyone.`,
      }
    : WITHOUT_CODE[purpose];
  return { subject, text: `${text}\n\n${NOT_YOU}\n` };
}
