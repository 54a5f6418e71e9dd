import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import type { PlanHints, Session } from '@repfellow/contract';
import { randomUUID } from 'expo-crypto';

import { askOnClash } from '../../../components/sessions/askOnClash';
import type { Attempt } from '../../../hooks/useAttempt';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import { services } from '../../../services';
import { showToast } from '../../../services/toasts';
import { useMe } from '../../../store/me';
import { rememberSession } from '../../../store/sessions';
import { showStart } from '../../../utils/sessionTimes';
import {
  openingValues,
  type ParsedPlan,
  Plan,
  type PlanPurpose,
  type PlanValues,
  workoutPresets,
} from './planValues';

export type PlanControl = Control<PlanValues, unknown, ParsedPlan>;

interface PlanState {
  control: PlanControl;
  workouts: string[];
  propose: Attempt;
}

export function usePlan(hints: PlanHints, purpose: PlanPurpose): PlanState {
  const workouts = workoutPresets(hints, useMe().styles);
  // One id for every try, so that a lost answer can't lead to two proposals.
  const [id] = useState(randomUUID);
  const [opening] = useState(() => openingValues(hints, purpose));
  const form = useForm({ resolver: zodResolver(Plan), defaultValues: opening });

  const hasTyped = useWatch({
    control: form.control,
    compute: ({ notes, workoutType }) =>
      ![opening.notes, ''].includes(notes?.trim()) ||
      ![...workouts, ''].includes(workoutType.trim()),
  });
  const leave = useDiscardGuard('this plan', hasTyped);

  const propose = useSubmit(form, async (plan) => {
    const { gym, ...fields } = plan;
    const proposal = { ...fields, id, chatId: purpose.chatId, gymId: gym?.id };
    const session = await askOnClash('Propose anyway', (allowClash) =>
      services().api.proposeSession({ ...proposal, allowClash })
    );
    if (!session) return;
    rememberSession(session);
    announce(session, plan);
    leave();
  });

  return { control: form.control, workouts, propose };
}

/** A try that seemed to fail may have arrived, and then it stands in place of later edits. */
function announce(session: Session, plan: ParsedPlan): void {
  const summary = `${session.workoutType}, ${showStart(session.startAt, session.timeZone)}`;
  const asPlanned =
    Date.parse(session.startAt) === Date.parse(plan.startAt) &&
    session.durationMin === plan.durationMin &&
    session.workoutType === plan.workoutType &&
    session.notes === plan.notes &&
    session.gymId === plan.gym?.id &&
    session.series?.weeks === (plan.weeks ?? undefined);

  showToast(
    asPlanned
      ? { tone: 'done', text: `Proposed ${summary}.` }
      : {
          tone: 'problem',
          text: `Your first try had arrived after all, without your later changes: ${summary}.`,
        }
  );
}
