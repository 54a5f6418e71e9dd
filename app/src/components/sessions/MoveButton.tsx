import { type ReactElement, useState } from 'react';
import type { Session } from '@repfellow/contract';

import { services } from '../../services';
import { usePlanHints } from '../../store/sessions';
import { PillButton } from '../ui';
import { askOnClash } from './askOnClash';
import { StartSheet } from './StartSheet';
import { useSessionChange } from './useSessionChange';

const LABEL = 'Suggest another time';

export function MoveButton({ session }: { session: Session }): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PillButton
        grow
        kind="link"
        label={LABEL}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <MoveSheet session={session} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

function whatFollows({ status, series, partner }: Session): string {
  if (status === 'confirmed')
    return `The old time stands unless ${partner.displayName} accepts.`;
  return `${series ? 'All weeks move with it, and' : 'It replaces the old time, and'} ${partner.displayName} answers.`;
}

function MoveSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactElement {
  const hints = usePlanHints(session.chatId).data;
  const move = useSessionChange(async (startAt: string) => {
    const moved = await askOnClash('Suggest anyway', (allowClash) =>
      services().api.moveSession({ id: session.id, startAt, allowClash })
    );
    if (moved) onClose();
    return moved;
  });

  return (
    <StartSheet
      title={LABEL}
      intro={whatFollows(session)}
      verb="Suggest"
      initial={session.startAt}
      mustChange
      place={session}
      suggestions={hints?.suggestions.filter((at) => at !== session.startAt)}
      busy={move.busy}
      onPick={move.run}
      onClose={onClose}
    />
  );
}
