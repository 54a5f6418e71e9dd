import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { isUpcoming, type Session } from '@repfellow/contract';

import { Portrait } from '../../../components/people/Portrait';
import { GymCard } from '../../../components/places/GymCard';
import { FactLine } from '../../../components/sessions/FactLine';
import { SessionTime } from '../../../components/sessions/SessionTime';
import { StandingPill } from '../../../components/sessions/StandingPill';
import { AppText, ListRow, Panel, Row } from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import { services } from '../../../services';
import { useFromNow } from '../../../store/clock';
import { MyReminder } from './MyReminder';

export function SessionFactsheet({
  session,
}: {
  session: Session;
}): ReactElement {
  const navigation = useNavigation();
  const { id, chatId, status, partner, gym, notes } = session;
  const upcoming = useFromNow((now) => isUpcoming(session, now));
  const addToCalendar = useAttempt(async () => {
    const { api, shareSheet } = services();
    await shareSheet.shareCalendarFile(await api.getCalendarFile({ id }));
  });
  const openProfile = (): void =>
    navigation.navigate('MemberProfile', { userId: partner.id });

  return (
    <>
      <Row wrap>
        <AppText role="heading" variant="title">
          {session.workoutType}
        </AppText>
        <StandingPill session={session} />
      </Row>
      <Panel>
        <SessionTime session={session} />
        {!!notes && <FactLine icon="document-text-outline" text={notes} />}
      </Panel>
      <Panel rows>
        <ListRow
          title={partner.displayName}
          leading={<Portrait person={partner} size={44} />}
          onPress={partner.former ? undefined : openProfile}
        />
        {!partner.former && (
          <ListRow
            icon="chatbubble-outline"
            title="Message"
            onPress={() =>
              navigation.navigate('Chat', { chatId }, { pop: true })
            }
          />
        )}
        {upcoming && status === 'confirmed' && (
          <ListRow
            icon="share-outline"
            title="Add to calendar"
            onPress={addToCalendar.run}
          />
        )}
      </Panel>
      <MyReminder session={session} />
      {gym && <GymCard gym={gym} />}
    </>
  );
}
