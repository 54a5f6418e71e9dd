import { LIMITS, type ParsedInput, Refusal } from '@repfellow/contract';
import { addHours } from 'date-fns';

import type { UserRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { editOwnProfile, updateMember } from './edit';

export function genderLockedUntil(member: UserRow, now: Date): Date | null {
  const until =
    member.genderChangedAt &&
    addHours(member.genderChangedAt, LIMITS.genderChangeDays * 24);
  return until && until > now ? until : null;
}

/** A gender that is left out stays as it is, and null removes it. */
export function setVisibility(
  ctx: MemberContext,
  choice: ParsedInput<'setVisibility'>
): Promise<UserRow> {
  return editOwnProfile(ctx, async (tx, member) => {
    const { findableBy, gender = member.gender } = choice;
    if (findableBy === 'same_gender' && !gender)
      throw Refusal.ofField('gender', 'Pick your gender to use this setting.');

    const changesGender = gender !== member.gender;
    if (changesGender && genderLockedUntil(member, tx.now)) {
      throw new Refusal(
        'too_soon',
        `You can change your gender once in ${LIMITS.genderChangeDays} days.`
      );
    }

    tx.afterCommit(() => tx.live.changed([member.id], 'discover'));
    return updateMember(tx, member, {
      findableBy,
      ...(changesGender && { gender, genderChangedAt: tx.now }),
    });
  });
}
