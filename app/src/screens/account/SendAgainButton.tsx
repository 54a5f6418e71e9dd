import { type ReactElement, useState } from 'react';

import { PillButton } from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { showToast } from '../../services/toasts';
import { serverNow, useFromNow } from '../../store/clock';
import type { SentCode } from './useMailedCode';

/** Gives a mail time to arrive, so that impatience doesn't use up the hour's codes. */
const REST_MS = 30_000;

interface Props {
  sent: SentCode;
  onSent: () => void;
}

export function SendAgainButton({ sent, onSent }: Props): ReactElement {
  const [restUntil, setRestUntil] = useState(0);
  const resting = useFromNow((now) => +now < restUntil);
  const again = useAttempt(async () => {
    await sent.sendAgain();
    setRestUntil(+serverNow() + REST_MS);
    onSent();
    showToast({
      tone: 'done',
      text: 'A new code is on its way. Use the newest email.',
    });
  });

  return (
    <PillButton
      kind="link"
      label={resting ? 'New code sent' : 'Send a new code'}
      disabled={resting}
      busy={again.busy}
      onPress={again.run}
    />
  );
}
