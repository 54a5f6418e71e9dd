import { randomInt } from 'node:crypto';
import {
  type CodeAnswer,
  LIMITS,
  Refusal,
  Unavailable,
} from '@repfellow/contract';
import { addMinutes } from 'date-fns';

import { type Action, type Context, transact } from '../../context';
import { MailedCodeRow, UserRow } from '../../db/entities';
import { codeLetter } from './mails';
import { hashSecret, newSecret } from './tokens';

type CodeRequest = Pick<MailedCodeRow, 'purpose' | 'email' | 'passwordHash'>;

/** With the ticket, since six digits alone could be read back from their hash. */
function hashCode({ ticket, code }: CodeAnswer): string {
  return hashSecret(`${ticket}:${code}`);
}

/**
 * Does the same work and gives the same answer whether or not the address has
 * an account. Only the letter differs. Each call makes a ticket of its own, so
 * a stranger's call changes nothing for the owner of the address.
 */
export async function mailCode(
  ctx: Context,
  request: CodeRequest
): Promise<{ ticket: string }> {
  const { purpose, email } = request;
  const ticket = newSecret();
  const hasAccount = await ctx.db.existsBy(UserRow, { email });
  const code =
    hasAccount === (purpose === 'reset')
      ? String(randomInt(1_000_000)).padStart(6, '0')
      : null;

  await ctx.db.insert(MailedCodeRow, {
    ...request,
    ticketHash: hashSecret(ticket),
    codeHash: code && hashCode({ ticket, code }),
    expiresAt: addMinutes(ctx.clock.now(), LIMITS.codeMinutes),
  });
  await ctx.mailer
    .send({ to: email, ...codeLetter(purpose, code) })
    .catch(async (cause: unknown) => {
      // Trying again during an outage must not lock the address out after it.
      await ctx.throttle.refund('mailedCodes', email);
      throw new Unavailable(
        'We couldn’t send the email. Check the address, and try again in a moment.',
        { cause }
      );
    });
  return { ticket };
}

/** Runs `use` if the code is right, and spends the code in the same transaction. */
export async function redeemCode<Result>(
  ctx: Context,
  purpose: MailedCodeRow['purpose'],
  answer: CodeAnswer,
  use: (tx: Action, request: CodeRequest) => Promise<Result>
): Promise<Result> {
  const where = { ticketHash: hashSecret(answer.ticket), purpose };
  // New tickets bring new tries, so tries are also limited for the address.
  const asked = await ctx.db.findOneBy(MailedCodeRow, where);
  await ctx.throttle.count('codeTries', { account: asked?.email });

  // A refusal is returned, since throwing would roll back the count of tries.
  const outcome = await transact(ctx, async (tx) => {
    const row = await tx.db.findOne(MailedCodeRow, {
      where,
      lock: { mode: 'pessimistic_write' },
    });
    if (!row || row.expiresAt <= tx.now || row.tries >= LIMITS.codeTries)
      return Refusal.ofField(
        'code',
        'This code no longer works. Ask for a new one.'
      );

    if (row.codeHash !== hashCode(answer)) {
      await tx.db.increment(MailedCodeRow, where, 'tries', 1);
      return Refusal.ofField(
        'code',
        'That code isn’t right. Use the newest email.'
      );
    }
    await tx.db.delete(MailedCodeRow, where);
    return use(tx, row);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Skips a code that is being redeemed, whose call may be waiting for the member's lock. */
export async function endCodesOf(tx: Action, email: string): Promise<void> {
  const codes = await tx.db.find(MailedCodeRow, {
    where: { email },
    lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
  });
  await tx.db.remove(codes);
}
