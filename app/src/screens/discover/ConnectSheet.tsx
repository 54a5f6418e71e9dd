import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Candidate, LIMITS, ROUTES } from '@repfellow/contract';
import { randomUUID } from 'expo-crypto';

import { Sheet } from '../../components/layout';
import { Portrait } from '../../components/people/Portrait';
import { AppText, BoundTextField, PillButton, Row } from '../../components/ui';
import { mayDiscard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { showToast } from '../../services/toasts';
import { askToConnect, useRequestsLeft } from '../../store/discover';
import { counted } from '../../utils/words';
import { describeSharedTimes } from './matchWords';

const FEW_LEFT = 5;
const NoteForm = ROUTES.sendRequest.input.pick({ note: true });

interface Props {
  member: Candidate;
  inviteCode?: string;
  onClose: () => void;
}

export function ConnectSheet({
  member,
  inviteCode,
  onClose,
}: Props): ReactElement {
  // One id for all retries, so that a lost answer can't count twice.
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(NoteForm),
    defaultValues: { note: '' },
  });
  const left = useRequestsLeft() ?? LIMITS.requestsPerDay;

  const send = useSubmit(form, async ({ note }) => {
    const { status } = await askToConnect({
      id,
      toId: member.id,
      note,
      inviteCode,
    });
    onClose();
    showToast({
      tone: 'done',
      text:
        status === 'accepted'
          ? `You and ${member.displayName} are now buddies.`
          : `Request sent to ${member.displayName}.`,
    });
  });

  async function leave(): Promise<void> {
    const blank = !form.getValues('note')?.trim();
    if (blank || (await mayDiscard('your note'))) onClose();
  }

  return (
    <Sheet
      title={`Connect with ${member.displayName}`}
      onClose={leave}
      footer={
        <PillButton label="Send request" busy={send.busy} onPress={send.run} />
      }
    >
      <Row>
        <Portrait person={member} size={44} />
        <AppText variant="small" color="muted" grow>
          {describeSharedTimes(member.shared.slots)}
        </AppText>
      </Row>
      <BoundTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Say hello, or suggest a first workout"
        hint="Optional. It starts your chat if they accept."
        limit={LIMITS.requestNote}
        multiline
      />
      {left <= FEW_LEFT && (
        <AppText role="status" variant="small" color="waiting">
          {left > 0
            ? `${counted(left, 'request')} left today`
            : `You’ve sent all ${LIMITS.requestsPerDay} requests that a day allows. You get more at midnight.`}
        </AppText>
      )}
    </Sheet>
  );
}
