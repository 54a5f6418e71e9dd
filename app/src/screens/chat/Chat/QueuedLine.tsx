import type { ReactElement } from 'react';
import { setStringAsync } from 'expo-clipboard';

import {
  AppText,
  FieldProblem,
  Icon,
  PillButton,
  Row,
} from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import { showToast } from '../../../services/toasts';
import { useConnection } from '../../../store/connection';
import { discardQueued, type QueuedMessage } from '../../../store/sendQueue';
import { Speech } from './Speech';

export function QueuedLine({ id, text, refusal }: QueuedMessage): ReactElement {
  const connected = useConnection((state) => state.socketOpen);
  const copy = useAttempt(async () => {
    if (!(await setStringAsync(text))) throw new Error('Nothing was copied.');
    showToast({ tone: 'done', text: 'Copied.' });
  });

  return (
    <Speech text={text}>
      {refusal ? (
        <>
          <FieldProblem message={`Not sent. ${refusal}`} />
          <Row>
            <PillButton kind="link" label="Copy" onPress={copy.run} />
            <PillButton
              kind="link"
              label="Discard"
              onPress={() => discardQueued(id)}
            />
          </Row>
        </>
      ) : (
        <Row gap="xs">
          <Icon name="time-outline" size={14} color="muted" />
          <AppText variant="caption" color="muted">
            {connected ? 'Sending' : 'Waiting for connection'}
          </AppText>
        </Row>
      )}
    </Speech>
  );
}
