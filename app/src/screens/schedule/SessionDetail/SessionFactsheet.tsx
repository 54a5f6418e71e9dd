import type { ReactElement } from 'react';
import { isUpcoming, type Session } from '@repfellow/contract';

import { GymCard } from '../../../components/places/GymCard';
import { SessionNews } from '../../../components/sessions/SessionActions';
import { SessionTime } from '../../../components/sessions/SessionTime';
import { StandingPill } from '../../../components/sessions/StandingPill';
import {
  AppText,
  FactLine,
  Panel,
  PillButton,
  Row,
} from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import { services } from '../../../services';
import { useFromNow } from '../../../store/clock';
import { MyReminder } from './MyReminder';
import { PartnerPanel } from './PartnerPanel';

export function SessionFactsheet({
  session,
}: {
  session: Session;
}): ReactElement {
  const { id, status, gym, notes } = session;
  const upcoming = useFromNow((now) => isUpcoming(session, now));
  const addToCalendar = useAttempt(async () => {
    const { api, shareSheet } = services();
    await shareSheet.shareCalendarFile(await api.getCalendarFile({ id }));
  });

  return (
    <>
      <Row wrap>
        <AppText role="heading" variant="title">
          {session.workoutType}
        </AppText>
        <StandingPill session={session} />
      </Row>
      <SessionNews session={session} />
      <Panel>
        <SessionTime session={session} />
        {!!notes && <FactLine icon="document-text-outline" text={notes} />}
        {upcoming && status === 'confirmed' && (
          <PillButton
            kind="plain"
            icon="share-outline"
            label="Add to calendar"
            busy={addToCalendar.busy}
            onPress={addToCalendar.run}
          />
        )}
      </Panel>
      <PartnerPanel session={session} />
      <MyReminder session={session} />
      {gym && <GymCard gym={gym} />}
    </>
  );
}
