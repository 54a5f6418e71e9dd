import type { ReactElement } from 'react';

import { noteMissed, useMissedSessions } from '../../store/missedSessions';
import { discardQueued, queueDone, useQueuedDone } from '../../store/sendQueue';
import { Column, FactLine, FieldProblem, PillButton, Row } from '../ui';

interface Props {
  sessionId: string;
  /** A queued Done shows whether or not another could still be given. */
  allowed: boolean;
}

export function DoneButton({ sessionId, allowed }: Props): ReactElement | null {
  const queued = useQueuedDone(sessionId);
  const missed = useMissedSessions(({ ids }) => ids.includes(sessionId));
  if (queued?.refusal) {
    return (
      <Row>
        <Column grow>
          <FieldProblem message={queued.refusal} />
        </Column>
        <PillButton
          kind="link"
          label="Got it"
          onPress={() => discardQueued(sessionId)}
        />
      </Row>
    );
  }
  if (queued) {
    return (
      <FactLine
        icon="time-outline"
        color="waiting"
        text="Your Done is waiting to be sent"
      />
    );
  }
  if (!allowed) return null;

  return (
    <Row wrap>
      {!missed && (
        <PillButton
          grow
          kind="plain"
          label="I didn’t go"
          onPress={() => noteMissed(sessionId)}
        />
      )}
      <PillButton
        grow
        icon="checkmark"
        label="Mark Done"
        onPress={() => queueDone(sessionId)}
      />
    </Row>
  );
}
