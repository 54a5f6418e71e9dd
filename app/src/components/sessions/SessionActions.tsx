import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  openActions,
  type Session,
  type SessionAction,
} from '@repfellow/contract';

import { useFromNow } from '../../store/clock';
import { useMe } from '../../store/me';
import { space } from '../../theme';
import { Row } from '../ui';
import { AnswerButtons } from './AnswerButtons';
import { CancelButton } from './CancelButton';
import { DoneButton } from './DoneButton';
import { DoneDeadline } from './DoneDeadline';
import { MoveButton } from './MoveButton';
import { PendingMove } from './PendingMove';

interface Props {
  session: Session;
  /** Only the answer or the Done that the session waits for. */
  brief?: boolean;
}

function useIsOpen(action: SessionAction, session: Session): boolean {
  const { id } = useMe();
  return useFromNow((now) => openActions(session, id, now).includes(action));
}

/** What the buttons answer to: a suggested time, or the deadline for a Done. */
export function SessionNews({ session }: { session: Session }): ReactElement {
  return (
    <>
      <PendingMove session={session} />
      <DoneDeadline session={session} />
    </>
  );
}

/** A button for each step that the session's state machine allows me now. */
export function SessionActions({ session, brief }: Props): ReactElement {
  const canAnswer = useIsOpen('confirm', session);
  const canMove = useIsOpen('move', session);
  const canCancel = useIsOpen('cancel', session);
  const canMarkDone = useIsOpen('done', session);

  return (
    <>
      <DoneButton sessionId={session.id} allowed={canMarkDone} />
      {canAnswer && <AnswerButtons session={session} />}
      {!brief && (canMove || canCancel) && (
        <Row wrap style={styles.links}>
          {canMove && <MoveButton session={session} />}
          {canCancel && <CancelButton session={session} />}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { gap: 0, marginVertical: -space.xs },
});
