import { type ReactElement, useState } from 'react';
import type { Session } from '@repfellow/contract';

import { Column, PillButton, SectionName } from '../../../components/ui';
import { AgendaEntry } from './AgendaEntry';

/** More at once would push the lists out of sight. */
const AT_A_TIME = 3;
const TITLE = 'Waiting for you';

export function WaitingForMe({
  sessions,
}: {
  sessions: Session[];
}): ReactElement | null {
  const [shown, setShown] = useState(AT_A_TIME);
  if (sessions.length === 0) return null;

  return (
    <Column gap="sm" role="region" aria-label={TITLE}>
      <SectionName>{TITLE}</SectionName>
      {sessions.slice(0, shown).map((session) => (
        <AgendaEntry key={session.id} session={session} dated answerable />
      ))}
      {sessions.length > shown && (
        <PillButton
          kind="link"
          label={`${sessions.length - shown} more waiting`}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Column>
  );
}
