import type { ReactElement } from 'react';
import type { Session } from '@repfellow/contract';

import { services } from '../../services';
import { PillButton, Row } from '../ui';
import { askOnClash } from './askOnClash';
import { useSessionChange } from './useSessionChange';

/** Answers a proposal or a new time, with the revision that is on screen. */
export function AnswerButtons({ session }: { session: Session }): ReactElement {
  const { id, revision, pendingMove } = session;
  const decline = useSessionChange(() =>
    services().api.declineSession({ id, revision })
  );
  const accept = useSessionChange(() =>
    askOnClash('Confirm anyway', (allowClash) =>
      services().api.confirmSession({ id, revision, allowClash })
    )
  );

  return (
    <Row wrap>
      <PillButton
        grow
        kind="plain"
        label={pendingMove ? 'Keep old time' : 'Decline'}
        busy={decline.busy}
        disabled={accept.busy}
        onPress={decline.run}
      />
      <PillButton
        grow
        label={pendingMove ? 'Accept' : 'Confirm'}
        busy={accept.busy}
        disabled={decline.busy}
        onPress={accept.run}
      />
    </Row>
  );
}
